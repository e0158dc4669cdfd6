import { Stack } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useStackOptions } from '@/components/ui/useStackOptions';
import { startAccountWork } from '@/services/accountWork';
import { useSession } from '@/stores/session';

export default function SignedInStack(): ReactNode {
    const authorId = useSession((session) => session.author?.id);
    useEffect(() => (authorId ? startAccountWork() : undefined), [authorId]);
    return <Stack screenOptions={useStackOptions()} />;
}
