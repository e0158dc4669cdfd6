import { useState, type ReactNode } from 'react';
import { editedText } from '@/core/guide/dates';
import type { Guide } from '@/core/guide/model';
import { counted } from '@/core/text';
import type { CoveredGuide } from '@/services/guides';
import { Words } from '../ui/Words';
import { CoverRow, type CoverRowProps } from './CoverRow';

export function useGuideFacts({ stepCount, updatedAt }: Guide): string {
    const [now] = useState(Date.now);
    return `${counted(stepCount, 'step')} · ${editedText(updatedAt, Math.max(now, updatedAt))}`;
}

interface Props extends Pick<CoverRowProps, 'onPress' | 'onLongPress' | 'trailing'> {
    guide: CoveredGuide;
    /** Takes the description's place. */
    detail?: ReactNode;
}

export function GuideRow({ guide, detail = guide.description, ...row }: Props): ReactNode {
    const facts = useGuideFacts(guide);
    return (
        <CoverRow label={guide.title} accessibilityHint={facts} cover={guide.cover} {...row}>
            <Words variant="strong" numberOfLines={2}>
                {guide.title}
            </Words>
            {guide.description ? (
                <Words variant="secondary" tone="muted" numberOfLines={1}>
                    {detail}
                </Words>
            ) : null}
            <Words variant="meta" tone="muted">
                {facts}
            </Words>
        </CoverRow>
    );
}
