import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Annotate } from '@/components/markup/Annotate';

export default function AnnotateRoute(): ReactNode {
    const { id } = useLocalSearchParams<{ id: string }>();
    return <Annotate stepId={id} />;
}
