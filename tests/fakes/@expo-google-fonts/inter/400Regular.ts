// The file's path stands in for the bundled asset, so that Skia loads the real font.
export const Inter_400Regular =
    require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
