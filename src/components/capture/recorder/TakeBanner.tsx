import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Glyph, type GlyphName } from '@/components/ui/Glyph';
import { IconButton } from '@/components/ui/IconButton';
import { useLook } from '@/components/ui/look';
import { PillButton } from '@/components/ui/PillButton';
import { Words } from '@/components/ui/Words';
import { clockText } from '@/core/text';
import { attempt } from '@/hooks/useAction';
import { useInterruptedRecordings } from '@/hooks/useRecording';
import { openTake } from '@/hooks/useTake';
import { acknowledgeRecording } from '@/services/recordings';
import { resetTake, stopTake } from '@/services/takes/recording';
import { useCurrentTake } from '@/stores/take';
import { useElapsedMs } from './DuringTake';

interface BannerProps {
    icon: GlyphName;
    title: string;
    detail?: string;
    action?: { label: string; onPress: () => unknown };
    onDismiss?: () => unknown;
}

function Banner({ icon, title, detail, action, onDismiss }: BannerProps): ReactNode {
    const { tw } = useLook();
    return (
        <View style={tw`mx-4 mb-2 flex-row items-center gap-2 rounded-2xl bg-fill p-2 pl-3`}>
            <Glyph name={icon} tone="accent" />
            <View style={tw`flex-1`}>
                <Words aria-live="polite" variant="label">
                    {title}
                </Words>
                {detail ? (
                    <Words variant="meta" numberOfLines={3}>
                        {detail}
                    </Words>
                ) : null}
            </View>
            {action && <PillButton size="small" {...action} />}
            {onDismiss && <IconButton label="Dismiss" icon="close" onPress={onDismiss} />}
        </View>
    );
}

function RunningTake({ startedAt }: { startedAt: number }): ReactNode {
    return (
        <Banner
            icon="radio-button-on"
            title="Recording"
            detail={clockText(useElapsedMs(startedAt))}
            action={{ label: 'Stop', onPress: stopTake }}
        />
    );
}

/** Outside the Recorder, shows a running take, how it ended, or one that was interrupted. */
export function TakeBanner(): ReactNode {
    const { take, request } = useCurrentTake();
    const interrupted = useInterruptedRecordings().data?.[0];

    if (take.phase === 'recording') return <RunningTake startedAt={take.startedAt} />;
    if (take.phase === 'failed') {
        return <Banner icon="alert-circle-outline" title={take.message} onDismiss={resetTake} />;
    }
    if (take.phase === 'ready' && request) {
        const open = (): void => {
            resetTake();
            openTake(take.recordingId, request, 'push');
        };
        return (
            <Banner
                icon="film-outline"
                title="Recording saved"
                action={{ label: 'Open', onPress: open }}
                onDismiss={resetTake}
            />
        );
    }
    if (!interrupted) return null;

    const { id, status, kind, guideTitle, durationMs } = interrupted;
    const acknowledge = (): Promise<boolean> => attempt(() => acknowledgeRecording(interrupted));
    const open = (): Promise<boolean> => {
        openTake(id, { kind }, 'push');
        return acknowledge();
    };
    return status === 'ready' ? (
        <Banner
            icon="film-outline"
            title="Recovered recording"
            detail={`${clockText(durationMs)} · ${guideTitle}`}
            action={{ label: 'Open', onPress: open }}
            onDismiss={acknowledge}
        />
    ) : (
        <Banner
            icon="alert-circle-outline"
            title="A recording was interrupted"
            detail={`Nothing playable was left. Record again for “${guideTitle}”.`}
            onDismiss={acknowledge}
        />
    );
}
