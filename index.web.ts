import '@expo/metro-runtime';
import '@/lib/web/disposeSymbol';
import { prepareBrowser } from '@/lib/web/prepareBrowser';

// Skia's modules read CanvasKit as they load, so the router is required only afterwards.
// eslint-disable-next-line @typescript-eslint/no-require-imports
void prepareBrowser().then((ready) => ready && require('expo-router/entry'));
