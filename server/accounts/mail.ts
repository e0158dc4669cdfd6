import { randomUUID } from 'node:crypto';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Settings } from '../settings';

interface Mail {
    readonly to: string;
    readonly subject: string;
    readonly text: string;
}

/** By SMTP where it is set up, and otherwise to a file in `DATA_DIR/mail`. */
export async function sendMail(settings: Settings, mail: Mail): Promise<void> {
    if (settings.SMTP_URL) {
        const { createTransport } = await import('nodemailer');
        await createTransport(settings.SMTP_URL).sendMail({ from: settings.MAIL_FROM, ...mail });
        return;
    }
    const folder = join(settings.DATA_DIR, 'mail');
    const name = `${Date.now()}-${randomUUID()}.json`;
    const unfinished = join(settings.DATA_DIR, name);
    await mkdir(folder, { recursive: true });
    await writeFile(unfinished, JSON.stringify(mail, null, 4), { mode: 0o600 });
    await rename(unfinished, join(folder, name));
}
