import { TEXT_LIMITS, type Category } from '@/core/guide/model';
import { counted } from '@/core/text';
import { attempt } from '@/hooks/useAction';
import {
    createCategory,
    deleteCategory,
    moveCategory,
    renameCategory,
    type CountedCategory,
} from '@/services/categories';
import { confirmDeletion } from '@/stores/prompts';
import { MenuSheet } from '../ui/Sheet';
import { TextDialog } from '../ui/TextDialog';
import type { OpenPanel } from '../ui/usePanel';
import { moveChoices } from './moveChoices';

const NAME_FIELD = { fieldLabel: 'Name', limit: TEXT_LIMITS.categoryName };

export function openNewCategory(open: OpenPanel, onCreated: (category: Category) => unknown): void {
    open((close) => (
        <TextDialog
            {...NAME_FIELD}
            title="New category"
            placeholder="Onboarding"
            confirmLabel="Create"
            onSubmit={async (name) => onCreated(await createCategory(name))}
            onClose={close}
        />
    ));
}

function openRename(open: OpenPanel, { id, name }: CountedCategory): void {
    open((close) => (
        <TextDialog
            {...NAME_FIELD}
            title="Rename category"
            initial={name}
            confirmLabel="Save"
            onSubmit={(typed) => renameCategory(id, typed)}
            onClose={close}
        />
    ));
}

async function askAndDelete({ id, name, guideCount }: CountedCategory): Promise<void> {
    const loss = `This also deletes ${counted(guideCount, 'guide')}, with all steps and recordings. It cannot be undone.`;
    if (guideCount === 0 || (await confirmDeletion(`Delete “${name}”?`, loss))) {
        await attempt(() => deleteCategory(id));
    }
}

export function openCategoryMenu(
    open: OpenPanel,
    category: CountedCategory,
    all: readonly CountedCategory[],
): void {
    const index = all.findIndex(({ id }) => id === category.id);
    open((close) => (
        <MenuSheet
            title={category.name}
            onClose={close}
            choices={[
                {
                    label: 'Rename',
                    icon: 'pencil-outline',
                    onPress: () => openRename(open, category),
                },
                ...moveChoices(index, all.length, (to) =>
                    attempt(() => moveCategory(category.id, to)),
                ),
                {
                    label: 'Delete',
                    icon: 'trash-outline',
                    destructive: true,
                    onPress: () => askAndDelete(category),
                },
            ]}
        />
    ));
}
