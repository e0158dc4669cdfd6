import type { ReactNode } from 'react';
import { Modal, Pressable } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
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
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={label}
            supportedOrientations={['portrait', 'landscape']}
            onRequestClose={onClose}>
            <KeyboardAvoidingView
                behavior="padding"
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
        </Modal>
    );
}
