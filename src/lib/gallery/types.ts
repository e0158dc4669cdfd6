import type { NamedFile } from '../share/types';

/** Resolves to false when the author does not allow it. Null where there is no gallery. */
export type AddToGallery = ((file: NamedFile) => Promise<boolean>) | null;
