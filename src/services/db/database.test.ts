import { explain } from '@/core/problem';
import { files } from '@/lib/files';
import { device } from '../../../tests/fakes/native/device';
import { signInAs } from '../../../tests/support/account';
import { newMediaPath } from '../mediaPaths';
import { closeDatabase, deleteDatabase, read, write } from './database';

const addNote = (text) =>
    write(async (db) => {
        await db.runAsync('CREATE TABLE IF NOT EXISTS notes (text TEXT NOT NULL)');
        await db.runAsync('INSERT INTO notes VALUES (?)', 'start');
        await db.runAsync("UPDATE notes SET text = ? WHERE text = 'start'", text);
    });
const notes = async () =>
    (await read((db) => db.getAllAsync('SELECT text FROM notes'))).map((row) => row.text);

beforeEach(() => void signInAs());

test('overlapping transactions take turns, and a failed one leaves nothing', async () => {
    const results = await Promise.allSettled([addNote('a'), addNote(null), addNote('b')]);
    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
    expect(await notes()).toEqual(['a', 'b']);
});

test('foreign keys are on', async () => {
    expect(await read((db) => db.getFirstAsync('PRAGMA foreign_keys'))).toEqual({
        foreign_keys: 1,
    });
});

test('each account has its own data, and deleting one leaves the other', async () => {
    await addNote('mine');
    signInAs('colleague');
    await addNote('theirs');
    expect(await notes()).toEqual(['theirs']);
    await deleteDatabase('colleague');
    await expect(notes()).rejects.toThrow('no such table');
    signInAs();
    expect(await notes()).toEqual(['mine']);
});

test('rows and media open after the documents folder moves', async () => {
    const path = newMediaPath('png');
    await files.write(path, new Uint8Array([1, 2, 3]));
    await addNote(path);
    await closeDatabase();
    device.moveDocuments();
    const [stored] = await notes();
    expect([...(await files.read(stored))]).toEqual([1, 2, 3]);
});

test('a full disk is named as the cause, and leaves no part of a file', async () => {
    await addNote('kept');
    device.storageFull = true;
    const path = newMediaPath('png');
    expect(await addNote('lost').catch(explain)).toMatch('out of storage');
    expect(await files.write(path, new Uint8Array(9)).catch(explain)).toMatch('out of storage');
    expect(await files.size(path)).toBeNull();
    expect(await notes()).toEqual(['kept']);
});

test('data from a newer app is refused and left alone', async () => {
    await write((db) => db.runAsync('PRAGMA user_version = 999'));
    await closeDatabase();
    await expect(notes()).rejects.toThrow('newer Guide Creator');
});
