import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, usePrompts, type Toast } from '@/stores/prompts';
import { Dialog } from './Dialog';
import { AlwaysDark, DARK } from './look';
import { PillButton } from './PillButton';
import { useEntrance } from './useEntrance';
import { Words } from './Words';

// Above a screen's pinned button or toolbar.
const TOAST_LIFT = 92;

function readingTime({ message, action }: Toast): number {
    return Math.max(action ? 8000 : 3500, message.length * 70);
}

function ToastBar({ toast }: { toast: Toast }): ReactNode {
    const { tw } = DARK;
    const { bottom } = useSafeAreaInsets();
    const entrance = useEntrance(12);
    const { message, action } = toast;

    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(toast.message);
        const timer = setTimeout(hideToast, readingTime(toast));
        return () => clearTimeout(timer);
    }, [toast]);

    // Only the action takes touches, so a toast never blocks the control beneath it.
    return (
        <View
            pointerEvents="box-none"
            style={[tw`absolute inset-x-4 items-center`, { bottom: bottom + TOAST_LIFT }]}>
            <Animated.View
                role="status"
                pointerEvents="box-none"
                style={[
                    tw`min-h-12 max-w-md flex-row items-center rounded-2xl border border-line bg-fill`,
                    entrance,
                ]}>
                <View pointerEvents="none" style={tw`shrink px-4 py-3`}>
                    <Words variant="secondary">{message}</Words>
                </View>
                {action && (
                    <PillButton
                        label={action.label}
                        kind="quiet"
                        size="small"
                        onPress={() => {
                            hideToast();
                            action.run();
                        }}
                    />
                )}
            </Animated.View>
        </View>
    );
}

/** Shows what `showToast` and `ask` put up, over whichever screen is in front. */
export function Prompts(): ReactNode {
    const { toast, question } = usePrompts();
    return (
        <>
            <AlwaysDark value>{toast && <ToastBar key={toast.message} toast={toast} />}</AlwaysDark>
            {question && (
                <Dialog
                    title={question.title}
                    message={question.message}
                    onClose={() => question.answer(null)}>
                    {question.choices.map(({ label, destructive }, index) => (
                        <PillButton
                            key={label}
                            label={label}
                            kind={destructive ? 'danger' : index === 0 ? 'filled' : 'outlined'}
                            onPress={() => question.answer(label)}
                        />
                    ))}
                    <PillButton
                        label={question.cancelLabel ?? 'Cancel'}
                        kind="soft"
                        onPress={() => question.answer(null)}
                    />
                </Dialog>
            )}
        </>
    );
}
