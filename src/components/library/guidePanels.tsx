import { router } from 'expo-router';
import { TEXT_LIMITS, type Category, type Guide } from '@/core/guide/model';
import { counted } from '@/core/text';
import { attempt } from '@/hooks/useAction';
import { listCategories } from '@/services/categories';
import {
    changeGuide,
    createGuide,
    deleteGuide,
    duplicateGuide,
    ensureRoomForGuide,
} from '@/services/guides';
import { confirmDeletion, showToast } from '@/stores/prompts';
import { MenuSheet, type MenuChoice } from '../ui/Sheet';
import { TextDialog } from '../ui/TextDialog';
import type { OpenPanel } from '../ui/usePanel';
import { openNewCategory } from './categoryPanels';

/** At the plan's limit the Paywall comes first, so no title is typed in vain. */
export async function openNewGuide(open: OpenPanel, categoryId: string): Promise<void> {
    await ensureRoomForGuide();
    open((close) => (
        <TextDialog
            title="New guide"
            fieldLabel="Title"
            placeholder="Submit expenses"
            limit={TEXT_LIMITS.title}
            confirmLabel="Create"
            onSubmit={async (title) =>
                router.push(`/guide/${(await createGuide(categoryId, title)).id}`)
            }
            onClose={close}
        />
    ));
}

async function moveTo(guide: Guide, category: Category): Promise<void> {
    const { title } = await changeGuide(guide.id, { categoryId: category.id });
    showToast(`Moved to ${category.name}${title === guide.title ? '' : ` as “${title}”`}`);
}

async function openCategoryChoice(open: OpenPanel, guide: Guide): Promise<void> {
    const choices = (await listCategories())
        .filter(({ id }) => id !== guide.categoryId)
        .map((category): MenuChoice => ({
            label: category.name,
            detail: counted(category.guideCount, 'guide'),
            icon: 'folder-outline',
            onPress: () => attempt(() => moveTo(guide, category)),
        }));
    choices.push({
        label: 'New category',
        icon: 'add',
        onPress: () => openNewCategory(open, (category) => moveTo(guide, category)),
    });
    open((close) => <MenuSheet title="Move to category" choices={choices} onClose={close} />);
}

async function askAndDelete({ id, title, stepCount }: Guide): Promise<void> {
    const loss = `This deletes the guide with its ${counted(stepCount, 'step')} and its recordings. It cannot be undone.`;
    if (await confirmDeletion(`Delete “${title}”?`, loss)) await attempt(() => deleteGuide(id));
}

export function openGuideMenu(open: OpenPanel, guide: Guide): void {
    const needsSteps = guide.stepCount === 0 && { disabled: true, detail: 'Add a step first' };
    open((close) => (
        <MenuSheet
            title={guide.title}
            onClose={close}
            choices={[
                {
                    label: 'Play',
                    icon: 'play-outline',
                    onPress: () => router.navigate(`/guide/${guide.id}/play`),
                    ...needsSteps,
                },
                {
                    label: 'Export',
                    icon: 'share-outline',
                    onPress: () => router.navigate(`/guide/${guide.id}/export`),
                    ...needsSteps,
                },
                {
                    label: 'Duplicate',
                    icon: 'copy-outline',
                    onPress: () => attempt(() => duplicateGuide(guide.id)),
                },
                {
                    label: 'Move to category',
                    icon: 'folder-outline',
                    onPress: () => attempt(() => openCategoryChoice(open, guide)),
                },
                {
                    label: 'Delete',
                    icon: 'trash-outline',
                    destructive: true,
                    onPress: () => askAndDelete(guide),
                },
            ]}
        />
    ));
}
