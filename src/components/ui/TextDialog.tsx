import { useState, type ReactNode } from 'react';
import { View, type KeyboardTypeOptions } from 'react-native';
import { Problem } from '@/core/problem';
import { tidyLine } from '@/core/text';
import { Dialog } from './Dialog';
import { Field } from './Field';
import { useLook } from './look';
import { PillButton } from './PillButton';
import { useAction } from '@/hooks/useAction';

interface Props {
    title: string;
    fieldLabel: string;
    confirmLabel: string;
    initial?: string;
    placeholder?: string;
    limit?: number;
    keyboardType?: KeyboardTypeOptions;
    /** If it throws, the dialog stays open and shows why. */
    onSubmit: (text: string) => unknown;
    onClose: () => void;
}

/** Asks for one line of text. */
export function TextDialog({
    title,
    fieldLabel,
    confirmLabel,
    initial = '',
    onSubmit,
    onClose,
    ...field
}: Props): ReactNode {
    const { tw } = useLook();
    const [text, setText] = useState(initial);
    const [error, setError] = useState<string | null>(null);
    const submit = useAction(async () => {
        if (!tidyLine(text)) throw new Problem(`Enter a ${fieldLabel.toLowerCase()}.`);
        await onSubmit(tidyLine(text));
        onClose();
    }, setError);

    // A stray tap beside the dialog must not throw typed text away.
    const closeIfUntouched = (): void => {
        if (text === initial) onClose();
    };

    return (
        <Dialog title={title} onClose={closeIfUntouched}>
            <Field
                autoFocus
                selectTextOnFocus
                label={fieldLabel}
                value={text}
                error={error}
                returnKeyType="done"
                submitBehavior="submit"
                onChangeText={(typed) => {
                    setText(typed);
                    setError(null);
                }}
                onSubmitEditing={() => submit.run()}
                {...field}
            />
            <View style={tw`mt-1 flex-row gap-3`}>
                <PillButton label="Cancel" kind="soft" style={tw`flex-1 px-2`} onPress={onClose} />
                <PillButton
                    label={confirmLabel}
                    busy={submit.busy}
                    style={tw`flex-1 px-2`}
                    onPress={submit.run}
                />
            </View>
        </Dialog>
    );
}
