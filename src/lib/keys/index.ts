import type { OnKeyPress } from './types';

/** React Native reports no hardware keys outside a text field. */
export const onKeyPress: OnKeyPress = () => () => undefined;
