export const BOX_HEADER_BYTES = 16;

export interface Box {
    readonly type: string;
    /** With its header. Infinity for one that runs to the end of the file. */
    readonly size: number;
}

/** The MP4 box that `bytes` begin with, or null when they do not hold a whole header. */
export function boxAtStart(bytes: Uint8Array): Box | null {
    if (bytes.length < 8) return null;
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    const type = String.fromCharCode(...bytes.subarray(4, 8));
    let size = view.getUint32(0);
    if (size === 1) {
        if (bytes.length < BOX_HEADER_BYTES) return null;
        size = view.getUint32(8) * 2 ** 32 + view.getUint32(12);
    }
    return { type, size: size < 8 ? Infinity : size };
}

function joined(first: Uint8Array, second: Uint8Array): Uint8Array {
    const both = new Uint8Array(first.length + second.length);
    both.set(first);
    both.set(second, first.length);
    return both;
}

/**
 * Takes a fragmented MP4 in pieces cut anywhere. Each call gives the fragments that its piece
 * completed, behind the file's header so that they can be read alone, or null if it completed none.
 */
export function fragmentReader(): (piece: Uint8Array) => Uint8Array | null {
    let header: Uint8Array | null = null;
    let waiting: Uint8Array = new Uint8Array();
    return (piece) => {
        waiting = joined(waiting, piece);
        let start = 0;
        let end = 0;
        for (let at = 0, box; (box = boxAtStart(waiting.subarray(at)));) {
            at += box.size;
            if (at > waiting.length) break;
            if (box.type === 'moov') header = waiting.slice(0, (start = end = at));
            if (box.type === 'mdat') end = at;
        }
        const fragments = waiting.subarray(start, end);
        waiting = waiting.slice(end);
        return header && fragments.length > 0 ? joined(header, fragments) : null;
    };
}
