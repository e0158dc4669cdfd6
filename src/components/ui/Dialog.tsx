import type { ReactNode } from 'react';
import { Animated, ScrollView } from 'react-native';
import { useLook } from './look';
import { Overlay } from './Overlay';
import { useEntrance } from './useEntrance';
import { Words } from './Words';

interface Props {
    title: string;
    message?: string;
    onClose: () => void;
    children: ReactNode;
}

/** A centred card, shown for as long as it is rendered. */
export function Dialog({ title, message, onClose, children }: Props): ReactNode {
    const { tw } = useLook();
    const entrance = useEntrance(16);
    return (
        <Overlay label={title} place="centre" onClose={onClose}>
            <Animated.View
                style={[tw`z-10 my-10 w-11/12 max-w-sm shrink rounded-3xl bg-raised`, entrance]}>
                <ScrollView
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={tw`gap-3 p-5`}>
                    <Words role="heading" variant="title">
                        {title}
                    </Words>
                    {message ? (
                        <Words tone="muted" style={tw`mb-1`}>
                            {message}
                        </Words>
                    ) : null}
                    {children}
                </ScrollView>
            </Animated.View>
        </Overlay>
    );
}
