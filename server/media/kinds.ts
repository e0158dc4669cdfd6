export type MediaKind = 'png' | 'jpeg' | 'mp4' | 'webm';

/** By a file's first bytes, read as Latin-1. What its sender calls it is never used. */
const SIGNATURES: [MediaKind, RegExp][] = [
    ['png', /^\x89PNG\r\n\x1a\n/],
    ['jpeg', /^\xff\xd8\xff/],
    ['mp4', /^.{4}ftyp/s],
    ['webm', /^\x1a\x45\xdf\xa3/],
];

export const SIGNATURE_BYTES = 8;

export function kindOf(head: Buffer): MediaKind | undefined {
    return SIGNATURES.find(([, signature]) => signature.test(head.toString('latin1')))?.[0];
}

export function isPicture(kind: MediaKind): boolean {
    return kind === 'png' || kind === 'jpeg';
}
