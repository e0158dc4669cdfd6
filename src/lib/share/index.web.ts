import { files } from '../files';
import type { Sharing } from './types';

export const sharing: Sharing = {
    verb: 'Download',
    async share({ path, name }) {
        const link = document.createElement('a');
        link.href = await files.uri(path);
        link.download = name;
        link.click();
    },
};
