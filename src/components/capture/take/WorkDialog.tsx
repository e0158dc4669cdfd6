import type { ReactNode } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import { PillButton } from '@/components/ui/PillButton';
import { ProgressBar } from '@/components/ui/ProgressBar';

interface Props {
    title: string;
    /** Null hides the dialog. */
    progress: number | null;
    cancel: () => void;
}

/** Only its button cancels, as the second of a double tap lands beside it. */
export function WorkDialog({ title, progress, cancel }: Props): ReactNode {
    if (progress === null) return null;
    return (
        <Dialog title={title} onClose={() => undefined}>
            <ProgressBar label={title} fraction={progress} />
            <PillButton label="Cancel" kind="soft" onPress={cancel} />
        </Dialog>
    );
}
