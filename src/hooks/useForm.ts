import { useState } from 'react';
import type { ZodType } from 'zod';
import { useAction, type Action } from './useAction';

interface FieldState {
    value: string;
    error: string | undefined;
    onChangeText: (text: string) => void;
}

interface Form<Name> {
    field: (name: Name) => FieldState;
    submit: Action<[]>;
    /** Why the last submission failed, where no one field is at fault. */
    failure: string | undefined;
    clearErrors: () => void;
}

/** A form of text fields, checked by the schema that the server uses. Typed text is always kept. */
export function useForm<Values extends Record<string, string>>(
    schema: ZodType<Values>,
    initial: Values,
    send: (values: Values) => Promise<unknown>,
): Form<keyof Values & string> {
    const [values, setValues] = useState(initial);
    const [errors, setErrors] = useState<Partial<Record<string, string>>>({});
    const [failure, setFailure] = useState<string>();

    function clearErrors(): void {
        setErrors({});
        setFailure(undefined);
    }

    const submit = useAction(async () => {
        clearErrors();
        const checked = schema.safeParse(values);
        if (checked.success) return send(checked.data);
        // Reversed, so that each field keeps its first complaint.
        const complaints = checked.error.issues.map(({ path, message }) => [path[0], message]);
        setErrors(Object.fromEntries(complaints.reverse()));
    }, setFailure);

    const field = (name: keyof Values & string): FieldState => ({
        value: values[name] ?? '',
        error: errors[name],
        onChangeText(text) {
            setValues((typed) => ({ ...typed, [name]: text }));
            setErrors((shown) => ({ ...shown, [name]: undefined }));
        },
    });

    return { field, submit, failure, clearErrors };
}
