import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { use, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { explain } from '@/core/problem';
import { LoadingRows } from './LoadingRows';
import { AlwaysDark, useLook } from './look';
import { Notice } from './Notice';
import { PillButton } from './PillButton';

interface Props<Data> {
    query: UseQueryResult<Data | null>;
    /** What is being loaded, such as "guide", for when it has been deleted. */
    noun: string;
    placeholder?: ReactNode;
    children: (data: Data) => ReactNode;
}

/** Shows a query's data, or that it is loading, has failed or is gone. */
export function Loaded<Data>({ query, noun, placeholder, children }: Props<Data>): ReactNode {
    const { tw, colors } = useLook();
    const onStage = use(AlwaysDark);
    if (query.data === null) {
        return (
            <Notice
                icon="trash-outline"
                title={`This ${noun} is no longer here`}
                message="It may have been deleted, or it belongs to another account.">
                <PillButton label="Go to Library" onPress={() => router.dismissTo('/')} />
            </Notice>
        );
    }
    if (query.data !== undefined) return children(query.data);
    if (query.isError) {
        return (
            <Notice
                icon="alert-circle-outline"
                title={`Could not open the ${noun}`}
                message={explain(query.error)}>
                <PillButton label="Try again" onPress={query.refetch} />
            </Notice>
        );
    }
    if (placeholder) return placeholder;
    return onStage ? (
        <ActivityIndicator aria-label="Loading" color={colors.ink} style={tw`flex-1`} />
    ) : (
        <LoadingRows />
    );
}
