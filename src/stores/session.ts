import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { Problem } from '@/core/problem';
import { keptInKeyValues } from '@/lib/keyValues';

export interface Author {
    readonly id: string;
    readonly email: string;
}

interface Session {
    readonly author: Author | null;
}

export const useSession = create<Session>()(
    persist((): Session => ({ author: null }), { name: 'session', storage: keptInKeyValues() }),
);

export function currentAuthor(): Author {
    const { author } = useSession.getState();
    if (!author) throw new Problem('Sign in first.');
    return author;
}
