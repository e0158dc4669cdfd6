const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

let canvasKit;

/** Gives tests real Skia, as WebAssembly, loaded once for each worker. */
module.exports = class SkiaEnvironment extends ReactNativeEnvironment {
    async setup() {
        await super.setup();
        canvasKit ??= loadCanvasKit();
        this.global.CanvasKit = await canvasKit;
    }
};
