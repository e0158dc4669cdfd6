import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { excerpt } from '@/core/guide/search';
import type { CoveredGuide } from '@/services/guides';
import { MOST_FOUND, type Found, type FoundStep } from '@/services/search';
import { useLook } from '../ui/look';
import { Notice } from '../ui/Notice';
import { GroupLabel } from '../ui/Row';
import { Words } from '../ui/Words';
import { CoverRow } from './CoverRow';
import { GuideRow } from './GuideRow';

type Terms = Pick<Found, 'terms'>;

function Matches({ text, terms }: Terms & { text: string }): ReactNode {
    return excerpt(text, terms).map((run, index) => (
        <Fragment key={index}>
            {run.matches ? (
                <Words variant="label" tone="accent">
                    {run.text}
                </Words>
            ) : (
                run.text
            )}{' '}
        </Fragment>
    ));
}

function FoundStepRow({ step, terms }: Terms & { step: FoundStep }): ReactNode {
    const place = `Step ${step.order + 1} of ${step.guideTitle}`;
    return (
        <CoverRow
            label={place}
            accessibilityHint={step.text}
            cover={step}
            onPress={() => router.navigate(`/guide/${step.guideId}?step=${step.id}`)}>
            <Words variant="secondary" numberOfLines={3}>
                <Matches text={step.text} terms={terms} />
            </Words>
            <Words variant="meta" tone="muted" numberOfLines={1}>
                {place}
            </Words>
        </CoverRow>
    );
}

type Line = string | CoveredGuide | FoundStep;

const section = (label: string, rows: readonly Line[]): Line[] =>
    rows.length > 0 ? [label, ...rows] : [];

const kindOf = (line: Line): string =>
    typeof line === 'string' ? 'label' : 'title' in line ? 'guide' : 'step';

export function SearchResults({ terms, guides, steps }: Found): ReactNode {
    const { tw } = useLook();
    if (terms.length === 0) {
        return (
            <Notice
                icon="search-outline"
                title="Find any step"
                message="Search titles, descriptions, captions, tooltips and text on pictures."
            />
        );
    }
    const lines = [...section('Guides', guides), ...section('Steps', steps)];
    if (lines.length === 0) {
        return (
            <Notice
                icon="search-outline"
                title="Nothing found"
                message="Try fewer or shorter words."
            />
        );
    }
    const cutShort = guides.length === MOST_FOUND || steps.length === MOST_FOUND;
    return (
        <FlashList
            data={lines}
            keyExtractor={(line) => (typeof line === 'string' ? line : line.id)}
            getItemType={kindOf}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            renderItem={({ item: line }) => {
                if (typeof line === 'string') return <GroupLabel>{line}</GroupLabel>;
                if (!('title' in line)) return <FoundStepRow step={line} terms={terms} />;
                return (
                    <GuideRow
                        guide={line}
                        detail={<Matches text={line.description} terms={terms} />}
                        onPress={() => router.navigate(`/guide/${line.id}`)}
                    />
                );
            }}
            ListFooterComponent={
                cutShort ? (
                    <Words variant="secondary" tone="muted" style={tw`p-4 text-center`}>
                        These are the latest matches. Add a word to find others.
                    </Words>
                ) : null
            }
        />
    );
}
