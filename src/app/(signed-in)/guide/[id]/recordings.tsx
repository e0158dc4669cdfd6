import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RecordingList } from '@/components/capture/recorder/RecordingList';
import { Loaded } from '@/components/ui/Loaded';
import { Page } from '@/components/ui/Page';
import { PillButton } from '@/components/ui/PillButton';
import { useRecordings } from '@/hooks/useRecording';

type Params = { id: string; kind?: string; at?: string; replace?: string };

export default function RecordingsRoute(): ReactNode {
    const params = useLocalSearchParams<Params>();
    const { id, at, replace } = params;
    const kind = params.kind === 'image' || params.kind === 'video' ? params.kind : undefined;
    const query = useRecordings(id);
    const record = (): void => router.replace({ pathname: '/guide/[id]/record', params });
    return (
        <Page
            title="Recordings"
            parent={`/guide/${id}`}
            footer={query.data && <PillButton label="New recording" icon="add" onPress={record} />}>
            <Loaded query={query} noun="guide">
                {(recordings) => <RecordingList {...{ recordings, kind, at, replace }} />}
            </Loaded>
        </Page>
    );
}
