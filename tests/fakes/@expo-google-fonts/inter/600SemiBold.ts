// The file's path stands in for the bundled asset, so that Skia loads the real font.
export const Inter_600SemiBold =
    require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
