import { View } from 'react-native';

const { JsiSkApi } = require('@shopify/react-native-skia/lib/commonjs/skia/web');

// Real Skia, from CanvasKit. Only the native view is left out.
module.exports = {
    ...require('@shopify/react-native-skia/lib/commonjs/skia/types'),
    Skia: JsiSkApi(globalThis.CanvasKit),
    Canvas: View,
    SkiaPictureView: View,
    Picture: () => null,
};
