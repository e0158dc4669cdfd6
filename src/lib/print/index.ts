import type { MakePdf } from './types';

export const makePdf: MakePdf = async (...request) =>
    (await import('./printPdf')).printPdf(...request);
