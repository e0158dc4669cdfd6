import { resolve } from 'node:path';
import { z } from 'zod';
import { API_LIMITS } from '../src/core/contract';
import { Problem } from '../src/core/problem';

const folder = (fallback: string) =>
    z
        .string()
        .default(fallback)
        .transform((path) => resolve(path));
const amount = (fallback: number) => z.coerce.number().positive().default(fallback);

const settingsSchema = z.object({
    ROLE: z.enum(['all', 'api', 'worker']).default('all'),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65535).default(4173),
    PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
    TRUST_PROXY: z.string().optional(),
    WEB_DIR: folder('dist/web'),
    DATA_DIR: folder('data'),
    BLANK_DATABASE: folder('dist/blank-database'),
    DATABASE_URL: z.string().optional(),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
    MAIL_FROM: z.string().default('Interactive Guide Creator <no-reply@localhost>'),
    AUTH_ATTEMPTS_PER_MINUTE: amount(10),
    UPLOAD_BYTES: amount(API_LIMITS.uploadBytes),
    ACCOUNT_BYTES: amount(API_LIMITS.accountBytes),
    KEEP_HOURS: amount(24),
    RENDER_MINUTES: z.coerce.number().positive().max(600).default(60),
    RENDERS_AT_ONCE: z.coerce.number().int().min(1).default(2),
    FFMPEG: z.string().default('ffmpeg'),
    FFPROBE: z.string().default('ffprobe'),
});

export type Settings = z.infer<typeof settingsSchema>;

export function readSettings(env: Record<string, string | undefined>): Settings {
    const given = Object.entries(env).filter(([, value]) => value !== '');
    const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
    if (error) throw new Problem(`A setting is wrong.\n${z.prettifyError(error)}`);
    if (data.ROLE !== 'all' && !data.DATABASE_URL) {
        throw new Problem(`ROLE=${data.ROLE} needs DATABASE_URL, the database that all share.`);
    }
    return data;
}
