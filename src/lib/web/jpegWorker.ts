const SCRIPT = `onmessage = ({ data: { bitmap, quality } }) => {
    const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
    canvas.getContext('bitmaprenderer').transferFromImageBitmap(bitmap);
    canvas.convertToBlob({ type: 'image/jpeg', quality }).then(postMessage, reportError);
};`;

export interface JpegWorker {
    /** One picture at a time. */
    encode(canvas: HTMLCanvasElement, quality: number): Promise<Uint8Array>;
    close(): void;
}

/** A canvas encodes on the page's own thread, where it takes as long as decoding the frame did. */
export function startJpegWorker(): JpegWorker {
    const address = URL.createObjectURL(new Blob([SCRIPT], { type: 'text/javascript' }));
    const worker = new Worker(address);
    return {
        async encode(canvas, quality) {
            const bitmap = await createImageBitmap(canvas);
            const jpeg = await new Promise<Blob>((resolve, reject) => {
                worker.onmessage = ({ data }) => resolve(data);
                worker.onerror = ({ message }) => reject(new Error(message));
                worker.postMessage({ bitmap, quality }, [bitmap]);
            });
            return new Uint8Array(await jpeg.arrayBuffer());
        },
        close() {
            worker.terminate();
            URL.revokeObjectURL(address);
        },
    };
}
