import { readFileSync, writeFileSync } from 'node:fs';
import { files } from '@/lib/files';
import { newCacheFile } from '../../../tests/fakes/native/pictures';
import { signInAs } from '../../../tests/support/account';
import {
    frameNumbers,
    generatedFile,
    numberedVideo,
    toneAt,
} from '../../../tests/support/numberedVideo';
import { takeInNewGuide } from '../../../tests/support/takes';
import { write } from '../db/database';
import { updateRecording } from '../db/recordings';
import { mediaFolder } from '../mediaPaths';
import { deleteRecording, getRecording, listRecordings } from '../recordings';
import { addSteps } from '../steps';
import { recoverTakes } from './recovery';

const form = (options, extension = 'mp4') =>
    generatedFile(extension, '-i', numberedVideo(), ...options.split(' '));
const fragmented = () => form('-c copy -movflags frag_keyframe+empty_moov');

function fileOf(bytes) {
    const path = newCacheFile('made', 'mp4');
    writeFileSync(path, bytes);
    return path;
}

beforeEach(() => void signInAs());

test.each([
    ['fragments', fragmented],
    [
        'narration on its second track',
        () => form('-f lavfi -i anullsrc=d=4 -map 0:v -map 1:a -map 0:a -c:v copy -c:a aac'),
    ],
])('a file with %s becomes a plain MP4 with every frame and its narration', async (_, file) => {
    const { localUri, hasAudio } = await takeInNewGuide(file());
    const stored = await files.uri(localUri);
    expect([hasAudio, toneAt(stored, 2.3)]).toEqual([true, 500]);
    expect(frameNumbers(stored)).toEqual([...Array(120).keys()]);
    expect(Buffer.from(await files.read(localUri)).includes('moof')).toBe(false);
    expect(await files.list(mediaFolder())).toHaveLength(1);
});

test('only the first five minutes of a longer file are used', async () => {
    const long = generatedFile('mp4', '-f', 'lavfi', '-i', 'color=s=32x32:r=1:d=320');
    expect(await takeInNewGuide(long)).toMatchObject({ durationMs: 300_000, wasLonger: true });
});

test.each([
    ['Recording too short', () => numberedVideo({ seconds: 0.5 })],
    ['no picture', () => form('-vn -c copy')],
    ['cut off', () => fileOf(readFileSync(numberedVideo()).subarray(0, 9000))],
    ['not a video', () => fileOf('Minutes of the meeting, Tuesday')],
])('a refusal says "%s" and leaves nothing', async (cause, file) => {
    await expect(takeInNewGuide(file())).rejects.toThrow(cause);
    expect(await files.list(mediaFolder())).toEqual([]);
});

test('of a take that breaks off within a frame, the frames before it are recovered', async () => {
    const { id, localUri } = await takeInNewGuide(numberedVideo());
    const whole = readFileSync(fragmented());
    await files.write(localUri, whole.subarray(0, whole.lastIndexOf('mdat') + 200));
    await write((db) => updateRecording(db, id, { status: 'recording' }));
    await recoverTakes();
    const recovered = await getRecording(id);
    expect(frameNumbers(await files.uri(recovered.localUri))).toEqual([...Array(90).keys()]);
});

test('a recording can be deleted only while no video step plays it', async () => {
    const { id, guideId, localUri, width, height } = await takeInNewGuide(numberedVideo());
    const picture = { imageUri: 'a.jpg', width, height, sourceRecordingId: id, frameTimeMs: 0 };
    const clip = { videoUri: localUri, trimStartMs: 0, trimEndMs: 2000, muted: false };
    await addSteps(guideId, [{ picture, clip }]);
    await expect(deleteRecording(id)).rejects.toThrow('1 video step');
    await write((db) => db.runAsync("UPDATE steps SET type = 'image', videoUri = NULL"));
    await deleteRecording(id);
    expect([await listRecordings(guideId), await files.size(localUri)]).toEqual([[], null]);
});
