import { useState, type ReactNode } from 'react';
import { useLatestGuides } from '@/hooks/useLibrary';
import type { CoveredGuide } from '@/services/guides';
import { GuideRow } from '../library/GuideRow';
import { SearchBox } from '../library/SearchBox';
import { useLook } from '../ui/look';
import { Sheet } from '../ui/Sheet';
import { Words } from '../ui/Words';

interface Props {
    title: string;
    exceptId: string;
    onChoose: (guide: CoveredGuide) => unknown;
    onClose: () => void;
}

const MOST_LISTED = 20;

/** Offers the last-edited guides, and finds any other by its title. */
export function GuideChooser({ title, exceptId, onChoose, onClose }: Props): ReactNode {
    const { tw } = useLook();
    const [query, setQuery] = useState('');
    const guides = useLatestGuides(MOST_LISTED, query).data?.filter(({ id }) => id !== exceptId);
    return (
        <Sheet title={title} onClose={onClose}>
            <SearchBox label="Find a guide" value={query} onChangeText={setQuery} />
            {guides?.map((guide) => (
                <GuideRow
                    key={guide.id}
                    guide={guide}
                    onPress={() => {
                        onClose();
                        onChoose(guide);
                    }}
                />
            ))}
            {guides?.length === 0 && (
                <Words variant="secondary" tone="muted" style={tw`px-5 py-8 text-center`}>
                    {query
                        ? 'No other guide matches.'
                        : 'There is no other guide yet. Create one in a category first.'}
                </Words>
            )}
        </Sheet>
    );
}
