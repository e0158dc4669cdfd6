import { router } from 'expo-router';
import { madeText } from '@/core/guide/dates';
import type { Recording, Step } from '@/core/guide/model';
import { clockText } from '@/core/text';
import { attempt } from '@/hooks/useAction';
import type { Screenshots } from '@/hooks/useScreenshots';
import { listRecordings } from '@/services/recordings';
import { ensureRoomForStep } from '@/services/steps';
import { MenuSheet, type MenuChoice } from '../ui/Sheet';
import type { OpenPanel } from '../ui/usePanel';

/** Where a new step can come from. It goes before the step at index `at`, or at the end. */
export async function openAddStep(
    open: OpenPanel,
    screenshots: Screenshots,
    guideId: string,
    at?: number,
): Promise<void> {
    await ensureRoomForStep(guideId);
    const hasRecordings = (await listRecordings(guideId)).length > 0;
    const place = at === undefined ? '' : `at=${at}`;
    const record = (kind: Step['type']): void =>
        router.push(`/guide/${guideId}/record?kind=${kind}${place && `&${place}`}`);
    open((close) => (
        <MenuSheet
            title={at === undefined ? 'Add step' : `Insert as step ${at + 1}`}
            onClose={close}
            choices={[
                {
                    label: 'Image step from recording',
                    detail: 'Record the screen, then pick frames',
                    icon: 'image-outline',
                    onPress: () => record('image'),
                },
                {
                    label: 'Video step from recording',
                    detail: 'Record with your voice, then trim',
                    icon: 'videocam-outline',
                    onPress: () => record('video'),
                },
                {
                    label: 'Screenshots from photo library',
                    detail: 'One step for each picture',
                    icon: 'images-outline',
                    onPress: () => screenshots.add(at),
                },
                hasRecordings && {
                    label: 'From an earlier recording',
                    icon: 'film-outline',
                    onPress: () => router.push(`/guide/${guideId}/recordings?${place}`),
                },
            ]}
        />
    ));
}

function takeChoice(step: Step, { id, durationMs, createdAt }: Recording): MenuChoice {
    const own = id === step.sourceRecordingId;
    const part = step.type === 'image' ? 'frame' : 'part';
    const screen = step.type === 'image' ? 'frames' : 'trim';
    const time = own ? `&timeMs=${step.frameTimeMs ?? 0}` : '';
    return {
        label: own ? `Another ${part} of its recording` : `Recording of ${madeText(createdAt)}`,
        detail: `${clockText(durationMs)} long`,
        icon: 'film-outline',
        onPress: () => router.push(`/take/${id}/${screen}?replace=${step.id}${time}`),
    };
}

async function openReplace(
    open: OpenPanel,
    screenshots: Screenshots,
    step: Step,
    title: string,
): Promise<void> {
    const takes = await listRecordings(step.guideId);
    const choicesFor = (own: boolean): MenuChoice[] =>
        takes
            .filter(({ id }) => (id === step.sourceRecordingId) === own)
            .map((take) => takeChoice(step, take));
    open((close) => (
        <MenuSheet
            title={title}
            onClose={close}
            choices={[
                ...choicesFor(true),
                {
                    label: 'New recording',
                    icon: 'radio-button-on',
                    onPress: () =>
                        router.push(
                            `/guide/${step.guideId}/record?kind=${step.type}&replace=${step.id}`,
                        ),
                },
                step.type === 'image' && {
                    label: 'Screenshot from photo library',
                    icon: 'images-outline',
                    onPress: () => screenshots.replacePicture(step.id),
                },
                ...choicesFor(false),
            ]}
        />
    ));
}

export function replaceChoice(open: OpenPanel, screenshots: Screenshots, step: Step): MenuChoice {
    const label = step.type === 'image' ? 'Replace picture' : 'Replace clip';
    return {
        label,
        icon: 'swap-horizontal',
        onPress: () => attempt(() => openReplace(open, screenshots, step, label)),
    };
}
