import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ExportForm } from '@/components/export/ExportForm';

export default function ExportRoute(): ReactNode {
    const { id } = useLocalSearchParams<{ id: string }>();
    return <ExportForm guideId={id} />;
}
