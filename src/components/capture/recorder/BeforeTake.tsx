import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Glyph, type GlyphName } from '@/components/ui/Glyph';
import { DARK } from '@/components/ui/look';
import { Notice } from '@/components/ui/Notice';
import { PillButton } from '@/components/ui/PillButton';
import { SwitchRow } from '@/components/ui/Row';
import { Words } from '@/components/ui/Words';
import { LARGEST_IMPORT_BYTES } from '@/core/recording/rules';
import type { Take } from '@/core/recording/take';
import { sizeText } from '@/core/text';
import { useMicrophoneDenied, useVideoImport } from '@/hooks/useTake';
import { screenRecorder } from '@/lib/recorder';
import { beginTake, cancelTake, resetTake } from '@/services/takes/recording';
import { usePreferences } from '@/stores/preferences';
import { ask } from '@/stores/prompts';
import type { TakeRequest } from '@/stores/take';
import { WorkDialog } from '../take/WorkDialog';
import { Control, RecorderFrame, RecordRing } from './RecorderFrame';
import { BROWSER_SETTINGS, SOUND_NOTES, WORDING } from './wording';

const { tw } = DARK;

const NO_CAPTURE =
    'This browser cannot record the screen. Use your device’s own screen recorder, then import the video.';

function openSettings(): Promise<unknown> {
    return (
        screenRecorder.openSettings?.() ??
        ask({
            title: 'Browser settings',
            message: BROWSER_SETTINGS,
            choices: [],
            cancelLabel: 'OK',
        })
    );
}

function Line({ icon, children }: { icon: GlyphName; children: string }): ReactNode {
    return (
        <View style={tw`flex-row items-center gap-4`}>
            <Glyph name={icon} tone="muted" />
            <Words style={tw`flex-1`}>{children}</Words>
        </View>
    );
}

function Disc({ icon }: { icon: GlyphName }): ReactNode {
    return (
        <View style={tw`h-12 w-12 items-center justify-center rounded-full bg-fill`}>
            <Glyph name={icon} />
        </View>
    );
}

export function BeforeTake({ take, request }: { take: Take; request: TakeRequest }): ReactNode {
    const { guideId, kind, at, replace } = request;
    const narrateImageTakes = usePreferences((preferences) => preferences.narrateImageTakes);
    const [narrateClip, setNarrateClip] = useState(true);
    const microphoneDenied = useMicrophoneDenied();
    const importing = useVideoImport(request);
    const narrate = kind === 'video' ? narrateClip : narrateImageTakes;
    const setNarrate = (on: boolean): unknown =>
        kind === 'video' ? setNarrateClip(on) : usePreferences.setState({ narrateImageTakes: on });
    const start = (): void => beginTake(request, narrate);
    const failure = take.phase === 'failed' ? take.message : importing.failure;

    function importVideo(): Promise<void> {
        cancelTake();
        resetTake();
        return importing.run();
    }

    function openRecordings(): void {
        const params = { id: guideId, kind, ...(at && { at }), ...(replace && { replace }) };
        router.replace({ pathname: '/guide/[id]/recordings', params });
    }

    if (take.phase === 'denied') {
        return (
            <Notice
                icon="videocam-off-outline"
                title="Screen recording was not allowed"
                message={`Steps are made from a recording of your screen. ${WORDING.whenDenied}`}>
                <PillButton label="Try again" onPress={start} />
                <PillButton label="Open Settings" kind="soft" onPress={openSettings} />
                <PillButton label="Import a video" kind="quiet" onPress={importVideo} />
            </Notice>
        );
    }

    return (
        <RecorderFrame
            controls={
                <>
                    <Control label="Import a video" onPress={importVideo}>
                        <Disc icon="download-outline" />
                    </Control>
                    <Control
                        label="Start recording"
                        disabled={!screenRecorder.available || take.phase === 'permission'}
                        onPress={start}>
                        <RecordRing />
                    </Control>
                    <Control
                        label="Earlier recordings"
                        caption="Recordings"
                        onPress={openRecordings}>
                        <Disc icon="albums-outline" />
                    </Control>
                </>
            }>
            {failure ? (
                <View role="alert" style={tw`rounded-2xl border border-danger px-4 py-3`}>
                    <Words variant="label">{failure}</Words>
                </View>
            ) : null}
            <Words role="heading" variant="section">
                Show how it’s done
            </Words>
            {screenRecorder.available ? (
                <>
                    {WORDING.advice.map(([icon, text]) => (
                        <Line key={icon} icon={icon}>
                            {text}
                        </Line>
                    ))}
                    <SwitchRow
                        label="Microphone"
                        icon={narrate && !microphoneDenied ? 'mic-outline' : 'mic-off-outline'}
                        detail={
                            narrate && microphoneDenied ? SOUND_NOTES.denied : 'Narrate as you go.'
                        }
                        value={narrate}
                        onChange={setNarrate}
                        style={tw`mt-2 rounded-2xl bg-fill px-4`}
                    />
                </>
            ) : (
                <Line icon="phone-portrait-outline">{NO_CAPTURE}</Line>
            )}
            <Words variant="meta" tone="muted" style={tw`text-center`}>
                Up to 5 minutes. An imported video can be up to {sizeText(LARGEST_IMPORT_BYTES)}.
            </Words>
            <WorkDialog title="Importing the video" {...importing} />
        </RecorderFrame>
    );
}
