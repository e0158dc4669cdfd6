import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { FORMATS, leftOutNote, obstacleTo } from '@/core/export/job';
import { mayExport, type ExportFormat } from '@/core/guide/limits';
import type { Guide, Step } from '@/core/guide/model';
import { counted } from '@/core/text';
import { useAction } from '@/hooks/useAction';
import { useExports, useShareWhenDone } from '@/hooks/useExports';
import { useGuide } from '@/hooks/useGuide';
import { usePlan } from '@/hooks/usePlan';
import { useSteps } from '@/hooks/useSteps';
import { queueExport, USUAL_OPTIONS } from '@/services/exports';
import { Loaded } from '../ui/Loaded';
import { useLook } from '../ui/look';
import { Page } from '../ui/Page';
import { PillButton } from '../ui/PillButton';
import { GroupLabel } from '../ui/Row';
import { Words } from '../ui/Words';
import { ExportJobRow } from './ExportJobRow';
import { ExportOptionRows } from './ExportOptionRows';
import { FormatChoice } from './FormatChoice';

const PURPOSES: Record<ExportFormat, string> = {
    ppt: 'A slide for each step, with text that you can edit.',
    pdf: 'A page for each step, to read or print.',
    gif: 'A loop of the image steps.',
    video: 'All steps in one MP4, with sound.',
};

function Summary({ guide }: { guide: Guide }): ReactNode {
    const { tw } = useLook();
    return (
        <View style={tw`px-5 pb-2 pt-1`}>
            <Words variant="title" numberOfLines={1}>
                {guide.title}
            </Words>
            <Words variant="secondary" tone="muted">
                {counted(guide.stepCount, 'step')}
            </Words>
        </View>
    );
}

function FormatNotes({
    format,
    steps,
}: {
    format: ExportFormat;
    steps: readonly Step[];
}): ReactNode {
    const { tw } = useLook();
    const plan = usePlan();
    const notes = [
        steps.length > 0 && PURPOSES[format],
        leftOutNote(format, steps),
        !mayExport(plan, format) && 'Needs a subscription.',
        obstacleTo('gif', steps),
    ];
    return (
        <Words variant="secondary" tone="muted" style={tw`px-5 pb-1 pt-3`}>
            {notes.filter(Boolean).join(' ')}
        </Words>
    );
}

export function ExportForm({ guideId }: { guideId: string }): ReactNode {
    const { tw } = useLook();
    const guide = useGuide(guideId);
    const steps = useSteps(guideId).data;
    const jobs = useExports(guideId).data ?? [];
    const [format, setFormat] = useState<ExportFormat>('pdf');
    const [options, setOptions] = useState(USUAL_OPTIONS);
    const start = useAction(() => queueExport(guideId, format, options));
    useShareWhenDone(guideId);

    const underWay = jobs.some((job) => job.format === format && job.status === 'rendering');
    const footer = guide.data && steps && (
        <PillButton
            label={`Export ${FORMATS[format].name}`}
            disabled={obstacleTo(format, steps) !== null}
            busy={start.busy || underWay}
            onPress={start.run}
        />
    );
    return (
        <Page scrolls title="Export" parent={`/guide/${guideId}`} footer={footer}>
            <Loaded query={guide} noun="guide">
                {(loaded) =>
                    steps && (
                        <>
                            <Summary guide={loaded} />
                            <FormatChoice steps={steps} value={format} onChange={setFormat} />
                            <FormatNotes format={format} steps={steps} />
                            <ExportOptionRows
                                format={format}
                                value={options}
                                onChange={setOptions}
                            />
                            <GroupLabel>Export history</GroupLabel>
                            {jobs.length === 0 ? (
                                <Words variant="secondary" tone="muted" style={tw`px-5 py-2`}>
                                    Files that you export are kept here.
                                </Words>
                            ) : (
                                <View role="list" aria-label="Export history">
                                    {jobs.map((job) => (
                                        <ExportJobRow key={job.id} job={job} />
                                    ))}
                                </View>
                            )}
                        </>
                    )
                }
            </Loaded>
        </Page>
    );
}
