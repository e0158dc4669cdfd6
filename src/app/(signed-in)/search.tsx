import { useState, type ReactNode } from 'react';
import { SearchBox } from '@/components/library/SearchBox';
import { SearchResults } from '@/components/library/SearchResults';
import { Loaded } from '@/components/ui/Loaded';
import { Page } from '@/components/ui/Page';
import { useSearch } from '@/hooks/useLibrary';

export default function SearchRoute(): ReactNode {
    const [typed, setTyped] = useState('');
    const query = useSearch(typed);
    return (
        <Page title="Search" parent="/">
            <SearchBox
                autoFocus
                label="Search guides and steps"
                value={typed}
                onChangeText={setTyped}
            />
            <Loaded query={query} noun="search">
                {(found) => <SearchResults key={found.terms.join(' ')} {...found} />}
            </Loaded>
        </Page>
    );
}
