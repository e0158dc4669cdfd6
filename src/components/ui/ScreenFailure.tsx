import { router, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { explain } from '@/core/problem';
import { reportCrash } from '@/lib/crashReports';
import { useLook } from './look';
import { Notice } from './Notice';
import { PillButton } from './PillButton';

/** Stands in for a screen that threw, while the rest of the app carries on. */
export function ScreenFailure({ error, retry }: ErrorBoundaryProps): ReactNode {
    const { tw } = useLook();
    useEffect(() => reportCrash(error), [error]);
    return (
        <View role="main" style={tw`flex-1 bg-page`}>
            <Notice
                icon="alert-circle-outline"
                title="This screen stopped working"
                message={`Your saved work is safe. ${explain(error)}`}>
                <PillButton label="Try again" onPress={retry} />
                <PillButton
                    label="Go to Library"
                    kind="quiet"
                    onPress={() => router.dismissTo('/')}
                />
            </Notice>
        </View>
    );
}
