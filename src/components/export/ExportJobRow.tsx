import { format as formatDate } from 'date-fns/format';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { FORMATS, isUnfinished, type ExportJob } from '@/core/export/job';
import { sizeText } from '@/core/text';
import { attempt, useAction } from '@/hooks/useAction';
import { sharing } from '@/lib/share';
import {
    fitsGallery,
    removeExport,
    retryExport,
    saveExportToGallery,
    shareExport,
} from '@/services/exports';
import { useExportActivity } from '@/stores/exportActivity';
import { showToast } from '@/stores/prompts';
import { Glyph } from '../ui/Glyph';
import { IconButton } from '../ui/IconButton';
import { useLook } from '../ui/look';
import { PillButton } from '../ui/PillButton';
import { ProgressBar } from '../ui/ProgressBar';
import { MenuSheet } from '../ui/Sheet';
import { Tag } from '../ui/Tag';
import { Words } from '../ui/Words';
import { FORMAT_ICONS } from './FormatChoice';

const SHARE_ICON = sharing.verb === 'Share' ? 'share-outline' : 'download-outline';

function JobState({ job }: { job: ExportJob }): ReactNode {
    const { tw } = useLook();
    const progress = useExportActivity((activity) => activity.progress[job.id]);
    const offline = useExportActivity((activity) => activity.offline);
    const { name, isMovie } = FORMATS[job.format];
    if (job.status === 'failed') {
        return (
            <Words role="alert" variant="secondary" tone="danger">
                {job.error}
            </Words>
        );
    }
    if (job.status === 'rendering') {
        const { stage = 'Starting', fraction = 0 } = progress ?? {};
        return (
            <View style={tw`gap-1.5`}>
                <Words variant="secondary" tone="muted">
                    {stage}… {Math.floor(fraction * 100)}%
                </Words>
                <ProgressBar label={`Exporting ${name}`} fraction={fraction} />
            </View>
        );
    }
    const waiting = isMovie && offline ? 'Will export when online' : 'Waiting its turn';
    const made = `${formatDate(job.createdAt, 'd MMM yyyy, HH:mm')} · ${sizeText(job.fileBytes ?? 0)}`;
    return (
        <Words variant={job.status === 'done' ? 'meta' : 'secondary'} tone="muted">
            {job.status === 'done' ? made : waiting}
        </Words>
    );
}

function JobActions({ job }: { job: ExportJob }): ReactNode {
    const [menuOpen, setMenuOpen] = useState(false);
    const share = useAction(() => shareExport(job));
    const retry = useAction(() => retryExport(job.id));
    const remove = useAction(() => removeExport(job.id));
    const { name } = FORMATS[job.format];
    async function save(): Promise<void> {
        if (await attempt(() => saveExportToGallery(job))) showToast('Saved to gallery');
    }

    if (isUnfinished(job)) {
        return <IconButton label={`Cancel ${name} export`} icon="close" onPress={remove.run} />;
    }
    return (
        <>
            {job.status === 'failed' ? (
                <PillButton kind="soft" size="small" label="Retry" onPress={retry.run} />
            ) : (
                <IconButton
                    label={`${sharing.verb} ${name}`}
                    icon={SHARE_ICON}
                    tone="accent"
                    onPress={share.run}
                />
            )}
            <IconButton
                label={`More for ${name} export`}
                icon="ellipsis-horizontal"
                onPress={() => setMenuOpen(true)}
            />
            {menuOpen && (
                <MenuSheet
                    title={`${name} export`}
                    onClose={() => setMenuOpen(false)}
                    choices={[
                        fitsGallery(job) && {
                            label: 'Save to gallery',
                            icon: 'image-outline',
                            onPress: save,
                        },
                        {
                            label: 'Delete',
                            icon: 'trash-outline',
                            destructive: true,
                            onPress: remove.run,
                        },
                    ]}
                />
            )}
        </>
    );
}

export function ExportJobRow({ job }: { job: ExportJob }): ReactNode {
    const { tw } = useLook();
    return (
        <View role="listitem" style={tw`flex-row items-center py-2.5 pl-5 pr-2`}>
            <View style={tw`h-11 w-11 items-center justify-center rounded-lg bg-fill`}>
                <Glyph name={FORMAT_ICONS[job.format]} size={22} tone="muted" />
            </View>
            <View style={tw`flex-1 gap-0.5 pl-3 pr-2`}>
                <View style={tw`flex-row flex-wrap items-center gap-x-2`}>
                    <Words variant="strong">{FORMATS[job.format].name}</Words>
                    {job.status === 'queued' && <Tag label="Queued" />}
                    {job.status === 'failed' && <Tag label="Failed" tone="danger" />}
                </View>
                <JobState job={job} />
            </View>
            <JobActions job={job} />
        </View>
    );
}
