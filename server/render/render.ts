import type { ExportRequest } from '../../src/core/contract';
import { renderGif } from './gif';
import type { Studio } from './studio';
import { renderVideo } from './video';

/** Returns the result's path within the studio's folder. */
export function render(request: ExportRequest, studio: Studio): Promise<string> {
    return request.format === 'gif' ? renderGif(request, studio) : renderVideo(request, studio);
}
