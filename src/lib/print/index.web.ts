import type { MakePdf } from './types';

// In a browser expo-print opens the print dialog and returns no file.
export const makePdf: MakePdf = async (...request) =>
    (await import('./web/drawPdf')).drawPdf(...request);
