import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Modal, Platform, Pressable } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { FullWindowOverlay } from 'react-native-screens';
import { useLook } from './look';

interface Props {
    label: string;
    place: 'bottom' | 'centre';
    onClose: () => void;
    children: ReactNode;
}

/** The scrim under every sheet and dialog. It keeps its content above the keyboard. */
export function Overlay({ label, place, onClose, children }: Props): ReactNode {
    const { tw, dark } = useLook();
    // It waits out of sight while another screen, such as the Paywall, is in front.
    if (!useIsFocused()) return null;

    const scrim = (
        <KeyboardAvoidingView
            behavior="padding"
            onAccessibilityEscape={onClose}
            style={tw.style(
                'flex-1 items-center',
                dark ? 'bg-black/60' : 'bg-black/40',
                place === 'bottom' ? 'justify-end' : 'justify-center',
            )}>
            {children}
            <Pressable
                role="button"
                aria-label="Dismiss"
                onPress={onClose}
                style={tw`absolute inset-0`}
            />
        </KeyboardAvoidingView>
    );

    // iOS presents one modal at a time, so a dialog, picker or share sheet could not follow a sheet.
    if (Platform.OS === 'ios')
        return (
            <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
                {scrim}
            </FullWindowOverlay>
        );
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={label}
            onRequestClose={onClose}>
            {scrim}
        </Modal>
    );
}
