import { copyFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { files } from '@/lib/files';
import { createCategory } from '@/services/categories';
import { createGuide } from '@/services/guides';
import { listSteps } from '@/services/steps';
import { importTake } from '@/services/takes/importTake';
import { newCacheFile } from '../fakes/native/pictures';
import { pictureNumbers } from './videoForms';

export function importCopy(guideId: string, file: string) {
    const copy = newCacheFile('ImagePicker', 'mp4');
    copyFileSync(file, copy);
    return importTake(guideId, pathToFileURL(copy).href);
}

/** A new guide with no steps and this file as its recording. */
export async function takeInNewGuide(file: string) {
    const category = await createCategory('Onboarding');
    return importCopy((await createGuide(category.id, 'Submit expenses')).id, file);
}

/** Each step's kind and the number on its stored picture, such as "image 30". */
export async function numberedSteps(guideId: string) {
    const steps = await listSteps(guideId);
    const pictures = await Promise.all(steps.map(({ imageUri }) => files.read(imageUri)));
    return pictureNumbers(pictures).map((number, at) => `${steps[at].type} ${number}`);
}
