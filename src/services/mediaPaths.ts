import type { MediaPath } from '@/core/guide/model';
import { SCRATCH } from '@/lib/files/types';
import { newId } from '@/lib/ids';
import { currentAuthor } from '@/stores/session';

export const accountFolder = (authorId: string): MediaPath => `accounts/${authorId}`;
export const scratchFolder = (authorId: string): MediaPath => `${SCRATCH}/${authorId}`;

/** Holds pictures, thumbnails and recordings. A file here lives while a row names it. */
export const mediaFolder = (): MediaPath => `${accountFolder(currentAuthor().id)}/media`;

/** Media files never change, so steps and guides can share them. */
export const newMediaPath = (extension: string): MediaPath =>
    `${mediaFolder()}/${newId()}.${extension}`;

/** For files that are of no use after a restart. */
export const newScratchPath = (extension: string): MediaPath =>
    `${scratchFolder(currentAuthor().id)}/${newId()}.${extension}`;
