type Pixels = { width: number; height: number; rgba: Uint8Array | Uint8ClampedArray };

/** Red, green, blue and alpha at a place from 0 to 1 along each side. */
export function colorAt({ width, height, rgba }: Pixels, x: number, y: number): number[] {
    const start = (Math.floor(y * height) * width + Math.floor(x * width)) * 4;
    return [...rgba.subarray(start, start + 4)];
}

/** The share of pixels in which a channel differs by more than `tolerance`. */
export function differingShare(one: Pixels, other: Pixels, tolerance = 0): number {
    if (one.width !== other.width || one.height !== other.height) return 1;
    const [a, b] = [one.rgba, other.rgba];
    const { abs } = Math;
    let differing = 0;
    for (let at = 0; at < a.length; at += 4) {
        let differs = false;
        for (let channel = at; channel < at + 4; channel++)
            differs ||= abs(a[channel] - b[channel]) > tolerance;
        if (differs) differing++;
    }
    return differing / (one.width * one.height);
}
