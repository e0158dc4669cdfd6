/** The API's requests and answers, shared by the app and the server. docs/server.md lists the paths. */
import { z } from 'zod';
import { PLAN_LIMITS } from './guide/limits';

export const API_LIMITS = {
    shortestPassword: 8,
    longestPassword: 200,
    uploadBytes: 500e6,
    /** Uploads and results that one account has on the server at a time. */
    accountBytes: 4e9,
    accountFiles: 20_000,
    unfinishedExports: 10,
    /** The longer side of an export's frame. */
    frameSide: 2560,
    /** The longer side of an uploaded picture or clip. */
    sourceSide: 8192,
    clipMs: 5 * 60_000 + 1000,
    exportMs: 60 * 60_000,
    stillsPerClip: 300,
} as const;

/** Every refusal. Its message is written for the author. */
export const refusalSchema = z.object({
    code: z.enum([
        'invalid',
        'signed-out',
        'wrong-credentials',
        'email-taken',
        'link-expired',
        'too-many-attempts',
        'not-found',
        'media-missing',
        'too-large',
        'over-quota',
        'server-error',
    ]),
    message: z.string(),
});
export type Refusal = z.infer<typeof refusalSchema>;

// Accounts

const email = z
    .string('Enter your email')
    .trim()
    .toLowerCase()
    .min(1, 'Enter your email')
    .max(254, 'Enter a valid email')
    .regex(z.regexes.html5Email, 'Enter a valid email');

const typedPassword = z
    .string('Enter your password')
    .min(1, 'Enter your password')
    .max(API_LIMITS.longestPassword, `Use at most ${API_LIMITS.longestPassword} characters`);

const newPassword = typedPassword.min(
    API_LIMITS.shortestPassword,
    `Use at least ${API_LIMITS.shortestPassword} characters`,
);

export const signUpSchema = z.object({ email, password: newPassword });
/** For signing in and for deleting the account. */
export const credentialsSchema = z.object({ email, password: typedPassword });
export const resetRequestSchema = z.object({ email });
export const resetFinishSchema = z.object({
    token: z.string().min(1, 'This link is incomplete').max(200),
    password: newPassword,
});

export const userSchema = z.object({
    id: z.string(),
    email: z.string(),
    createdAt: z.string(),
    plan: z.enum(['free', 'subscriber']),
    planExpiresAt: z.string().nullable(),
});
export const signedInSchema = z.object({ accessToken: z.string(), user: userSchema });

export type Credentials = z.infer<typeof credentialsSchema>;
export type ResetFinish = z.infer<typeof resetFinishSchema>;
export type User = z.infer<typeof userSchema>;
export type SignedIn = z.infer<typeof signedInSchema>;

// Media

/** `remoteUrl` is `/media/<id>`. */
export const uploadedSchema = z.object({ id: z.string(), remoteUrl: z.string() });
export type Uploaded = z.infer<typeof uploadedSchema>;

// Exports

const mediaId = z.uuid();
const unit = z.number().min(-1).max(2);
const unitBox = z.object({ x: unit, y: unit, w: unit.min(0), h: unit.min(0) });
const evenSide = z.int().min(0).max(API_LIMITS.frameSide).multipleOf(2);

/** Milliseconds after the start of the trim window. Fractions count. */
const windowTime = z.number().min(0).max(API_LIMITS.clipMs);

/** An upload and the moment at which its first frame or sample belongs, whatever its own clock says. */
const placedMedia = z.object({ media: mediaId, atMs: windowTime });

const stepBase = z.object({
    /** The step's number in its guide, from 1, for error messages. */
    number: z.int().min(1).optional(),
    /** A picture of the caption, `frame.width` by `frame.captionHeight`. */
    caption: mediaId.nullable().default(null),
});

const stillStep = stepBase.extend({
    type: z.literal('image'),
    /** A PNG or JPEG, painted and cropped. */
    picture: mediaId,
});

const clipStep = stepBase.extend({
    type: z.literal('video'),
    durationMs: windowTime.min(100),
    /** For what the video lacks at either end, already covered and cropped. Each shows until the next still or the video begins. */
    stills: z.array(placedMedia).max(API_LIMITS.stillsPerClip).default([]),
    /** MP4, MOV or WebM. Its last frame holds until a later still or the end. Null when stills fill the window. */
    video: placedMedia.nullable(),
    /** A file with one sound track, which may be the video's own. Null for silence. */
    sound: placedMedia.nullable(),
    /** Opaque boxes on the upright, uncropped video. */
    covers: z
        .array(unitBox.extend({ color: z.string().regex(/^#[0-9a-f]{6}$/i) }))
        .max(500)
        .default([]),
    crop: unitBox.nullable().default(null),
});

const frameSchema = z
    .object({
        width: evenSide.min(16),
        height: evenSide.min(16),
        /** The band at the foot of every frame. Pictures are letterboxed into what is above it. */
        captionHeight: evenSide.default(0),
    })
    .refine((frame) => frame.height - frame.captionHeight >= 16, 'The caption leaves no room');

const stepSchema = z
    .discriminatedUnion('type', [stillStep, clipStep])
    .refine(
        (step) => step.type === 'image' || step.video !== null || step.stills.length > 0,
        'A video step needs a clip or a still',
    );

export const exportRequestSchema = z
    .object({
        /** Chosen by the device. Sending the same key again returns the same job. */
        key: z.string().regex(/^[\w.:-]{1,100}$/),
        format: z.enum(['gif', 'video']),
        options: z.object({ secondsPerSlide: z.int().min(1).max(10) }),
        frame: frameSchema,
        guide: z.object({
            steps: z
                .array(stepSchema)
                .min(1, 'A guide with 0 steps cannot be exported')
                .max(PLAN_LIMITS.subscriber.stepsPerGuide),
        }),
    })
    .refine(
        ({ format, guide }) => format === 'video' || guide.steps.every((s) => s.type === 'image'),
        'A GIF holds only image steps',
    );

export const remoteExportSchema = z.object({
    id: z.string(),
    status: z.enum(['queued', 'rendering', 'done', 'failed']),
    /** From 0 to 1. */
    progress: z.number(),
    /** A path on the API, fetched with the bearer token. */
    fileUrl: z.string().nullable(),
    fileBytes: z.number().nullable(),
    error: z.string().nullable(),
});

export type ExportRequest = z.infer<typeof exportRequestSchema>;
export type ExportFrame = ExportRequest['frame'];
export type ExportStep = z.infer<typeof stepSchema>;
export type ExportClip = z.infer<typeof clipStep>;
export type PlacedMedia = z.infer<typeof placedMedia>;
export type RemoteExport = z.infer<typeof remoteExportSchema>;
