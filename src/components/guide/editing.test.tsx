import { QueryClientProvider } from '@tanstack/react-query';
import * as picker from 'expo-image-picker';
import { ExpoRoot, Stack } from 'expo-router';
import { inMemoryContext } from 'expo-router/build/testing-library/context-stubs';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import CategoryRoute from '@/app/(signed-in)/category/[id]';
import GuideEditorRoute from '@/app/(signed-in)/guide/[id]';
import LibraryRoute from '@/app/(signed-in)/index';
import { Prompts } from '@/components/ui/Prompts';
import { queryCache } from '@/hooks/useStored';
import { listLatestGuides } from '@/services/guides';
import { device } from '../../../tests/fakes/native/device';
import { signInAs } from '../../../tests/support/account';
import { captionsOf, pickedCopy } from '../../../tests/support/library';
import { plainPicture } from '../../../tests/support/rendering';

jest.mock('expo-image-picker', () => ({
    ...jest.requireActual('expo-image-picker'),
    launchImageLibraryAsync: jest.fn(),
}));

const PATIENT = { timeout: 30_000 };
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }, PATIENT));
const field = (label) => screen.findByLabelText(label, {}, PATIENT);
const type = async (label, text) => fireEvent.changeText(await field(label), text);
const see = (text) => screen.findByText(text, {}, PATIENT);

test('a guide is built from screenshots on a phone, and a caption outlasts a full disk', async () => {
    signInAs();
    const routes = inMemoryContext({
        _layout: () => (
            <QueryClientProvider client={queryCache}>
                <Stack />
                <Prompts />
            </QueryClientProvider>
        ),
        index: LibraryRoute,
        'category/[id]': CategoryRoute,
        'guide/[id]/index': GuideEditorRoute,
    });
    render(<ExpoRoot context={routes} location="/" />);
    await press('New category');
    await type('Name', 'Onboarding');
    await press('Create');
    await press('New guide');
    await type('Title', 'Submit expenses');
    await press('Create');

    const assets = ['red', 'blue'].map((color) =>
        pickedCopy(plainPicture(color), { width: 180, height: 400 }),
    );
    picker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
    await press('Add step');
    await press('Screenshots from photo library');
    await see('2 steps');
    await waitFor(
        () =>
            expect(
                screen.getAllByTestId('thumbnail', { includeHiddenElements: true }),
            ).toHaveLength(2),
        PATIENT,
    );
    expect(assets.filter(({ uri }) => existsSync(fileURLToPath(uri)))).toEqual([]);
    const [{ id }] = await listLatestGuides(1);
    const expectCaptions = (captions) =>
        waitFor(async () => expect(await captionsOf(id)).toEqual(captions), PATIENT);

    device.storageFull = true;
    await type('Caption of step 1', 'Open the menu');
    await see(/out of storage/);
    expect(await field('Caption of step 1')).toHaveDisplayValue('Open the menu');
    device.storageFull = false;
    fireEvent(await field('Caption of step 1'), 'blur');
    await expectCaptions(['Open the menu', '']);

    await press('More for step 1');
    await press('Move down');
    await see('Moved to position 2');
    await expectCaptions(['', 'Open the menu']);
    await press('Undo');
    await expectCaptions(['Open the menu', '']);
    screen.unmount();
});
