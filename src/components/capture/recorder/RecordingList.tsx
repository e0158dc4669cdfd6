import { FlashList } from '@shopify/flash-list';
import { format } from 'date-fns/format';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { useLook } from '@/components/ui/look';
import { Notice } from '@/components/ui/Notice';
import { MenuSheet } from '@/components/ui/Sheet';
import { Tag } from '@/components/ui/Tag';
import { Tap } from '@/components/ui/Tap';
import { usePanel } from '@/components/ui/usePanel';
import { Words } from '@/components/ui/Words';
import { clockText, counted, sizeText } from '@/core/text';
import { attempt } from '@/hooks/useAction';
import { useRecordingCover } from '@/hooks/useRecording';
import { openTake } from '@/hooks/useTake';
import { deleteRecording, type ListedRecording } from '@/services/recordings';
import { confirmDeletion } from '@/stores/prompts';
import type { TakeRequest } from '@/stores/take';

const titleOf = ({ createdAt }: ListedRecording): string => format(createdAt, 'd MMM yyyy, HH:mm');

interface RowProps {
    recording: ListedRecording;
    onOpen: () => void;
    onMore: () => void;
}

function RecordingRow({ recording, onOpen, onMore }: RowProps): ReactNode {
    const { tw } = useLook();
    const { bytes, clipCount, durationMs, hasAudio, id } = recording;
    const cover = useRecordingCover(recording);
    const title = titleOf(recording);
    const facts = [
        clockText(durationMs),
        bytes === null ? 'Media unavailable' : sizeText(bytes),
        hasAudio ? 'With sound' : 'No sound',
    ].join(' · ');
    return (
        <View style={tw`ml-4 flex-row items-center border-b border-line pr-2`}>
            <Tap
                label={`Recording of ${title}`}
                accessibilityHint={facts}
                onPress={onOpen}
                onLongPress={onMore}
                style={tw`flex-1 flex-row items-center gap-3 py-3`}>
                <Image
                    source={cover}
                    alt=""
                    recyclingKey={id}
                    style={[tw`rounded-lg bg-fill`, { width: 62, height: 96 }]}
                />
                <View style={tw`flex-1 items-start gap-1`}>
                    <Words variant="strong">{title}</Words>
                    <Words variant="meta" tone="muted">
                        {facts}
                    </Words>
                    {clipCount > 0 && <Tag label={`Used by ${counted(clipCount, 'video step')}`} />}
                </View>
            </Tap>
            <IconButton label={`More for ${title}`} icon="ellipsis-horizontal" onPress={onMore} />
        </View>
    );
}

async function confirmAndDelete({ id }: ListedRecording): Promise<void> {
    const message = 'Image steps made from it keep their pictures.';
    if (await confirmDeletion('Delete this recording?', message)) await deleteRecording(id);
}

interface Props extends Partial<Omit<TakeRequest, 'guideId'>> {
    recordings: readonly ListedRecording[];
}

export function RecordingList({ recordings, kind, at, replace }: Props): ReactNode {
    const { tw } = useLook();
    const { panel, open } = usePanel();
    const cut = (id: string, as: TakeRequest['kind']): void =>
        openTake(id, { kind: as, at, replace }, 'replace');
    // A step can be replaced only by one of its own kind.
    const offers = (as: TakeRequest['kind']): boolean => !replace || kind === as;

    const openMenu = (recording: ListedRecording): void =>
        open((close) => (
            <MenuSheet
                title={titleOf(recording)}
                onClose={close}
                choices={[
                    offers('image') && {
                        label: 'Pick frames',
                        icon: 'images-outline',
                        onPress: () => cut(recording.id, 'image'),
                    },
                    offers('video') && {
                        label: 'Cut a clip',
                        icon: 'cut-outline',
                        onPress: () => cut(recording.id, 'video'),
                    },
                    {
                        label: 'Delete',
                        icon: 'trash-outline',
                        destructive: true,
                        disabled: recording.clipCount > 0,
                        detail:
                            recording.clipCount > 0 ? 'A video step still plays it.' : undefined,
                        onPress: () => attempt(() => confirmAndDelete(recording)),
                    },
                ]}
            />
        ));

    if (recordings.length === 0) {
        return (
            <Notice
                icon="film-outline"
                title="No recordings yet"
                message="What you record or import for this guide is kept here, so you can make more steps from it."
            />
        );
    }
    const totalBytes = recordings.reduce((sum, { bytes }) => sum + (bytes ?? 0), 0);
    return (
        <>
            <Words variant="secondary" tone="muted" style={tw`px-4`}>
                {counted(recordings.length, 'recording')} · {sizeText(totalBytes)}
            </Words>
            <FlashList
                data={recordings}
                keyExtractor={({ id }) => id}
                renderItem={({ item }) => (
                    <RecordingRow
                        recording={item}
                        onOpen={() => (kind ? cut(item.id, kind) : openMenu(item))}
                        onMore={() => openMenu(item)}
                    />
                )}
            />
            {panel}
        </>
    );
}
