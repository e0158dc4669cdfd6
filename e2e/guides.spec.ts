import { readFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import { generatedFile } from '../tests/support/numberedVideo';
import {
    appCall,
    button,
    expect,
    field,
    openRoute,
    readMedia,
    subscribe,
    test,
} from './support/app';
import { countMedia, seedCategory, seedGuide, storedCaptions } from './support/library';
import { fingers, spotIn, touchDrag } from './support/touch';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const inDialog = (page, name) =>
    page.getByRole('dialog').getByRole('button', { name, exact: true });
const handle = (page, name) => page.getByRole('img', { name: `Drag ${name}`, exact: true });

async function openGuide(page, stepCount) {
    const categoryId = await seedCategory(page);
    const id = await seedGuide(page, categoryId, 'Submit expenses', stepCount);
    await openRoute(page, `/guide/${id}`);
    const expectCaptions = (captions) =>
        expect.poll(() => storedCaptions(page, id)).toEqual(captions);
    return { id, categoryId, expectCaptions };
}

test('Acceptance 1: First launch', async ({ page }) => {
    await expect(page.getByText('Create your first category')).toBeVisible();
});

test('Acceptance 2: Category and guide creation', async ({ page, context }) => {
    await expect(page.getByText('Create your first category')).toBeVisible();
    await context.setOffline(true);
    await button(page, 'New category').tap();
    await field(page, 'Name').fill('Onboarding');
    await button(page, 'Create').tap();
    await expect(page.getByText('No guides yet')).toBeVisible();
    await button(page, 'New guide').tap();
    await field(page, 'Title').fill('Submit expenses');
    await button(page, 'Create').tap();
    await expect(heading(page, '0 steps')).toBeVisible();
    await button(page, 'Back').tap();
    await expect(button(page, 'Submit expenses')).toContainText('0 steps · Edited');
    await button(page, 'Back').tap();
    await expect(button(page, 'Onboarding')).toContainText('1 guide');
    await expect(button(page, 'Continue editing Submit expenses')).toBeVisible();
});

test('Acceptance 7: Free guide limit', async ({ page }) => {
    const categoryId = await seedCategory(page);
    for (const title of ['One', 'Two', 'Three']) await seedGuide(page, categoryId, title);
    await button(page, 'Onboarding').tap();
    await button(page, 'New guide').tap();
    await expect(page).toHaveURL(/paywall/);
    await button(page, 'Buy').tap();
    await inDialog(page, 'Subscribe').tap();
    await expect(heading(page, 'New guide')).toBeVisible();
});

test('Acceptance 11: Category deletion', async ({ page }) => {
    const categoryId = await seedCategory(page);
    const ids = [
        await seedGuide(page, categoryId, 'One', 2),
        await seedGuide(page, categoryId, 'Two', 1),
    ];
    const hand = await fingers(page);
    await expect(button(page, 'Continue editing Two')).toBeVisible();
    await hand.down(await spotIn(button(page, 'Onboarding')));
    await expect(inDialog(page, 'Rename')).toBeVisible();
    await hand.up();
    await inDialog(page, 'Delete').tap();
    await expect(page.getByText('This also deletes 2 guides')).toBeVisible();
    await inDialog(page, 'Delete').tap();
    await expect(page.getByText('Create your first category')).toBeVisible();
    for (const id of ids) expect(await storedCaptions(page, id)).toEqual([]);
    await expect.poll(() => countMedia(page)).toBe(0);
    await openRoute(page, `/guide/${ids[0]}`);
    await expect(page.getByText('This guide is no longer here')).toBeVisible();
});

test('categories are dragged and renamed, and guides duplicated and moved', async ({ page }) => {
    await seedGuide(page, await seedCategory(page), 'Setup');
    await seedCategory(page, 'Sales');
    await touchDrag(
        page,
        await spotIn(handle(page, 'Sales')),
        await spotIn(handle(page, 'Onboarding'), 0.5, 0.2),
    );
    await expect
        .poll(() => appCall(page, 'listCategories'))
        .toMatchObject([{ name: 'Sales' }, { name: 'Onboarding' }]);
    // Chromium spends the first tap after a touch drag on ending its fling.
    await button(page, 'More for Sales').click();
    await inDialog(page, 'Rename').click();
    await field(page, 'Name').fill('Support');
    await button(page, 'Save').click();
    await button(page, 'Onboarding').tap();
    await button(page, 'More for Setup').tap();
    await inDialog(page, 'Duplicate').tap();
    await button(page, 'More for Setup (2)').tap();
    await inDialog(page, 'Move to category').tap();
    await inDialog(page, 'Support').tap();
    await expect(button(page, 'Setup (2)')).toBeHidden();
    await button(page, 'Back').tap();
    await expect(button(page, 'Support')).toContainText('1 guide');
});

test('text is saved as it is typed, and a title is never empty or taken', async ({ page }) => {
    const { categoryId, expectCaptions } = await openGuide(page, 1);
    await seedGuide(page, categoryId, 'Taken');
    await field(page, 'Title').fill('S');
    await field(page, 'Title').fill('');
    await field(page, 'Description').fill('اضغط Submit 25');
    await expect(field(page, 'Title')).toHaveValue('Submit expenses');
    await field(page, 'Title').fill('taken');
    await field(page, 'Caption of step 1').fill('');
    await expect(field(page, 'Title')).toHaveValue('taken (2)');
    await field(page, 'Caption of step 1').pressSequentially('Tap the  menu ');
    await expect(page.getByText('14/300')).toBeVisible();
    await expectCaptions(['Tap the  menu']);
    await button(page, 'More for step 1').tap();
    await expect(inDialog(page, 'Replace picture')).toBeVisible();
    await page.reload();
    await expect(field(page, 'Description')).toHaveValue('اضغط Submit 25');
    await expect(field(page, 'Caption of step 1')).toHaveValue('Tap the  menu');
});

test('steps are moved, duplicated, deleted, undone and sent to another guide', async ({ page }) => {
    const { categoryId, expectCaptions } = await openGuide(page, 3);
    const otherId = await seedGuide(page, categoryId, 'Other');
    await button(page, 'More for step 1').tap();
    await inDialog(page, 'Move to position').tap();
    await field(page, 'Position').fill('4');
    await inDialog(page, 'Move').tap();
    await expect(page.getByText('Enter a number from 1 to 3.')).toBeVisible();
    await field(page, 'Position').fill('3');
    await inDialog(page, 'Move').tap();
    await expect(field(page, 'Caption of step 3')).toHaveValue('S1');
    await button(page, 'Delete step 1').tap();
    await expectCaptions(['S3', 'S1']);
    await button(page, 'Undo').tap();
    await expectCaptions(['S2', 'S3', 'S1']);
    await button(page, 'Undo last change').tap();
    await expect(field(page, 'Caption of step 1')).toHaveValue('S1');

    await button(page, 'More for step 1').tap();
    await inDialog(page, 'Duplicate').tap();
    await expect(heading(page, '4 steps')).toBeVisible();
    await button(page, 'Select').tap();
    for (const name of ['Step 3', 'Step 2']) await page.getByRole('checkbox', { name }).tap();
    await button(page, 'Move to').tap();
    await inDialog(page, 'Other').tap();
    await expectCaptions(['S1', 'S3']);
    expect(await storedCaptions(page, otherId)).toEqual(['S1', 'S2']);
});

test('search opens a step deep in 200, which drags by mouse and by touch with auto-scroll', async ({
    page,
}) => {
    await subscribe(page);
    const id = await seedGuide(page, await seedCategory(page), 'Long', 200);
    await appCall(page, 'setCaption', (await appCall(page, 'listSteps', id))[149].id, 'Café');
    const position = async () => (await storedCaptions(page, id)).indexOf('Café') + 1;
    await button(page, 'Search').tap();
    await page.getByRole('searchbox').fill('CAFE');
    await button(page, 'Step 150 of Long').tap();
    await expect(field(page, 'Caption of step 150')).toBeInViewport();
    expect(await page.getByRole('group').count()).toBeLessThan(50);

    const above = await spotIn(handle(page, 'step 149'));
    await handle(page, 'step 150').hover();
    await page.mouse.down();
    await page.mouse.move(above.x, above.y, { steps: 8 });
    await expect
        .poll(async () => (await spotIn(handle(page, 'step 149'))).y)
        .toBeGreaterThan(above.y + 100);
    await page.mouse.up();
    await expect(field(page, 'Caption of step 149')).toHaveValue('Café');

    await handle(page, 'step 149').hover();
    const start = await spotIn(handle(page, 'step 149'));
    const hand = await fingers(page);
    await hand.down(start);
    await hand.moveTo([{ x: start.x, y: page.viewportSize().height - 20 }]);
    const farBelow = () => page.getByRole('group', { name: 'Step 172' }).boundingBox();
    await expect.poll(async () => (await farBelow()).y, { timeout: 60_000 }).toBeLessThan(400);
    await expect(handle(page, 'step 149')).toBeInViewport();
    await hand.up();
    await expect.poll(position).toBeGreaterThan(171);
});

/** A JPEG whose left half is red and right half blue, tagged to be turned clockwise, with a location. */
function sidewaysPhoto() {
    const plain = readFileSync(
        generatedFile(
            'jpg',
            '-f',
            'lavfi',
            '-i',
            'color=red:s=40x40,pad=80:40:0:0:blue',
            '-frames:v',
            1,
        ),
    );
    const tags = [
        '4d4d002a00000008',
        '0002',
        '011200030000000100060000',
        '882500040000000100000026',
        '00000000',
    ];
    const location = ['0001', '001b00070000000900000038', '00000000'];
    const exif = Buffer.concat([
        Buffer.from('Exif\0\0'),
        Buffer.from([...tags, ...location].join(''), 'hex'),
        Buffer.from('SECRETGPS'),
    ]);
    return Buffer.concat([
        plain.subarray(0, 2),
        Buffer.from([0xff, 0xe1, 0, exif.length + 2]),
        exif,
        plain.subarray(2),
    ]);
}

const upload = (name, buffer) => ({ name, buffer, mimeType: `image/${name.split('.')[1]}` });
const greenPicture = (extension) =>
    upload(
        `green.${extension}`,
        readFileSync(
            generatedFile(extension, '-f', 'lavfi', '-i', 'color=green:s=30x60', '-frames:v', 1),
        ),
    );

async function choosePictures(page, choice, pictures) {
    const chooser = page.waitForEvent('filechooser');
    await inDialog(page, choice).tap();
    await (await chooser).setFiles(pictures);
}

test('screenshots are inserted upright and without location, and a bad one is named', async ({
    page,
}) => {
    const { id } = await openGuide(page, 2);
    await button(page, 'More for step 1').tap();
    await inDialog(page, 'Insert step below').tap();
    await choosePictures(page, 'Screenshots from photo library', [
        upload('sideways.jpeg', sidewaysPhoto()),
        upload('broken.heic', Buffer.from('not a picture')),
        greenPicture('webp'),
        greenPicture('png'),
    ]);
    await expect(page.getByText('“broken.heic” is damaged')).toBeVisible();
    await inDialog(page, 'OK').tap();
    const steps = await appCall(page, 'listSteps', id);
    expect(steps.map(({ width, height }) => `${width}x${height}`)).toEqual([
        '180x400',
        '40x80',
        '30x60',
        '30x60',
        '180x400',
    ]);
    const photo = await readMedia(page, steps[1].imageUri);
    expect(photo.toString('latin1')).not.toMatch(/SECRETGPS|Exif/);
    const redAtTopRight = await page.evaluate(
        async (bytes) => {
            const context = new OffscreenCanvas(40, 80).getContext('2d');
            context.drawImage(await createImageBitmap(new Blob([Uint8Array.from(bytes)])), 0, 0);
            return context.getImageData(35, 5, 1, 1).data[0];
        },
        [...photo],
    );
    expect(redAtTopRight).toBeGreaterThan(200);
    expect(PNG.sync.read(await readMedia(page, steps[2].imageUri)).data[1]).toBeGreaterThan(100);

    await button(page, 'More for step 1').tap();
    await inDialog(page, 'Replace picture').tap();
    await choosePictures(page, 'Screenshot from photo library', [greenPicture('png')]);
    await expect(page).toHaveURL(`/step/${steps[0].id}/annotate`);
    expect(await appCall(page, 'getDraft', steps[0].id)).toMatchObject({
        caption: 'S1',
        picture: { width: 30 },
    });
});

test('picks beyond the free steps show the room left and outlast the Paywall', async ({ page }) => {
    await openGuide(page, 14);
    await button(page, 'Add step').tap();
    await choosePictures(page, 'Screenshots from photo library', [
        greenPicture('png'),
        greenPicture('webp'),
    ]);
    await expect(heading(page, 'Room for 1 more step')).toBeVisible();
    await inDialog(page, 'See plans').tap();
    await button(page, 'Buy').tap();
    await inDialog(page, 'Subscribe').tap();
    await expect(heading(page, '16 steps')).toBeVisible();
    await expect(field(page, 'Caption of step 15')).toBeInViewport();
});
