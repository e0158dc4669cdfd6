import type { AddToGallery } from './types';

export const addToGallery: AddToGallery = null;
