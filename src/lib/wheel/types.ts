import type { View } from 'react-native';
import type { ScreenPoint } from '@/core/markup/editor/viewport';

/** Reports a mouse wheel or a trackpad over `view`, until the returned function is called. */
export type OnWheel = (
    view: View,
    listener: (at: ScreenPoint, zoom: number, pan: ScreenPoint) => void,
) => () => void;
