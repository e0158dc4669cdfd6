import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Glyph } from '@/components/ui/Glyph';
import { DARK } from '@/components/ui/look';
import { Notice } from '@/components/ui/Notice';
import { PillButton } from '@/components/ui/PillButton';
import { Words } from '@/components/ui/Words';
import { LONGEST_TAKE_MS } from '@/core/recording/rules';
import type { Sound, TakeIn } from '@/core/recording/take';
import { clockText } from '@/core/text';
import { usePolled } from '@/hooks/useTake';
import {
    cancelTake,
    microphoneLevel,
    reopenSystemSheet,
    stopTake,
} from '@/services/takes/recording';
import { Control, RecorderFrame, RecordRing } from './RecorderFrame';
import { SOUND_NOTES, WORDING } from './wording';

const { tw, colors } = DARK;
const HUGE = { fontSize: 72, lineHeight: 84, fontVariant: ['tabular-nums' as const] };

function SoundNote({ sound }: { sound: Sound }): ReactNode {
    const level = usePolled(microphoneLevel, 100);
    const percent = Math.round((level ?? 0) * 100);
    return (
        <View style={tw`flex-row items-center gap-3 self-center rounded-2xl bg-fill px-4 py-3`}>
            <Glyph name={sound === 'narrated' ? 'mic' : 'mic-off'} size={20} />
            {level === null ? (
                <Words variant="secondary" style={tw`shrink`}>
                    {SOUND_NOTES[sound]}
                </Words>
            ) : (
                <View
                    role="meter"
                    aria-label="Microphone level"
                    aria-valuemin={0}
                    aria-valuemax={100}
                    aria-valuenow={percent}
                    style={tw`h-2 w-40 overflow-hidden rounded-full bg-black`}>
                    <View
                        style={[tw`h-full rounded-full bg-green-400`, { width: `${percent}%` }]}
                    />
                </View>
            )}
        </View>
    );
}

export function Countdown({ secondsLeft, sound }: Omit<TakeIn<'countdown'>, 'phase'>): ReactNode {
    return (
        <RecorderFrame controls={<PillButton label="Cancel" kind="soft" onPress={cancelTake} />}>
            <Words tone="muted" style={tw`text-center`}>
                Recording starts in
            </Words>
            <Words
                aria-live="assertive"
                variant="display"
                maxFontSizeMultiplier={1}
                style={[tw`text-center`, HUGE]}>
                {secondsLeft}
            </Words>
            <SoundNote sound={sound} />
        </RecorderFrame>
    );
}

export function AwaitingSystemSheet({ sound }: { sound: Sound }): ReactNode {
    const aboutSound =
        sound === 'narrated' ? 'Turn the microphone on there first.' : SOUND_NOTES[sound];
    return (
        <Notice icon="radio-button-on" title="Tap Start Broadcast" message={aboutSound}>
            <PillButton label="Show it again" onPress={reopenSystemSheet} />
            <PillButton label="Cancel" kind="soft" onPress={cancelTake} />
        </Notice>
    );
}

export function useElapsedMs(startedAt: number): number {
    const elapsedMs = usePolled(Date.now, 200) - startedAt;
    return Math.min(Math.floor(Math.max(0, elapsedMs) / 1000) * 1000, LONGEST_TAKE_MS);
}

export function Rolling({ startedAt, sound }: TakeIn<'recording'>): ReactNode {
    const elapsedMs = useElapsedMs(startedAt);
    return (
        <RecorderFrame
            controls={
                <Control label="Stop recording" onPress={stopTake}>
                    <RecordRing recording />
                </Control>
            }>
            <View style={tw`items-center`}>
                <View style={tw`flex-row items-center gap-2`}>
                    <View style={tw`h-2.5 w-2.5 rounded-full bg-accent`} />
                    <Words aria-live="polite" variant="strong">
                        Recording
                    </Words>
                </View>
                <Words role="timer" variant="display" maxFontSizeMultiplier={1} style={HUGE}>
                    {clockText(elapsedMs)}
                </Words>
                <Words tone="muted">{clockText(LONGEST_TAKE_MS - elapsedMs)} left</Words>
            </View>
            <SoundNote sound={sound} />
            <Words variant="secondary" tone="muted" style={tw`px-4 text-center`}>
                {WORDING.whileRecording}
            </Words>
        </RecorderFrame>
    );
}

export function Waiting({ label }: { label: string }): ReactNode {
    return (
        <View style={tw`flex-1 items-center justify-center gap-4`}>
            <ActivityIndicator aria-hidden size="large" color={colors.ink} />
            <Words aria-live="polite">{label}</Words>
        </View>
    );
}
