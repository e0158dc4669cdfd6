import { generatedFile, numberedVideo } from './numberedVideo';

const H264 = ['-c:v', 'libx264', '-preset', 'veryfast', '-pix_fmt', 'yuv420p'];

/** Four seconds with one key frame, and no frames between number 29 and number 90. */
export const stillStretchVideo = () =>
    generatedFile('mp4', '-i', numberedVideo(), '-vf', "select='not(between(n,30,89))'", '-fps_mode', 'vfr', ...H264, '-bf', 0, '-g', 999, '-sc_threshold', 0, '-c:a', 'copy');

/** Its frames are stored out of the order in which they are shown. */
export const reorderedVideo = () =>
    generatedFile('mp4', '-i', numberedVideo(), ...H264, '-bf', 3, '-b_strategy', 0, '-g', 45, '-c:a', 'copy');

/** Stored on its side, with a tag that turns it upright. */
export function rotatedVideo() {
    const sideways = generatedFile('mp4', '-i', numberedVideo(), '-vf', 'transpose=clock', ...H264, '-an');
    return generatedFile('mp4', '-display_rotation', 90, '-i', sideways, '-c', 'copy');
}
