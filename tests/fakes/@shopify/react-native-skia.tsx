import { View } from 'react-native';
import { SkiaPictureView } from '../native/skiaViews';
import { fontData, withSystemFonts } from '../native/systemFonts';

const { JsiSkApi } = require('@shopify/react-native-skia/lib/commonjs/skia/web');

const Skia = withSystemFonts(JsiSkApi(globalThis.CanvasKit));

// Real Skia, from CanvasKit. Only the native view is left out.
module.exports = {
    ...require('@shopify/react-native-skia/lib/commonjs/skia/types'),
    Skia,
    loadData: async (path, factory) => factory(fontData(Skia, path)),
    Canvas: View,
    SkiaPictureView,
    Picture: () => null,
};
