import { useState, type ComponentProps, type ReactNode } from 'react';
import { API_LIMITS } from '@/core/contract';
import { Field } from '../ui/Field';
import { IconButton } from '../ui/IconButton';

type Props = Omit<ComponentProps<typeof Field>, 'label'>;

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false, style: { minHeight: 54 } } as const;

export function EmailField(field: Props): ReactNode {
    return (
        <Field
            label="Email"
            inputMode="email"
            autoComplete="email"
            placeholder="you@example.com"
            {...AS_TYPED}
            {...field}
        />
    );
}

export function PasswordField({ isNew = false, ...field }: Props & { isNew?: boolean }): ReactNode {
    const [shown, setShown] = useState(false);
    return (
        <Field
            label="Password"
            secureTextEntry={!shown}
            autoComplete={isNew ? 'new-password' : 'current-password'}
            placeholder={isNew ? `At least ${API_LIMITS.shortestPassword} characters` : undefined}
            returnKeyType="go"
            trailing={
                <IconButton
                    label={shown ? 'Hide password' : 'Show password'}
                    icon={shown ? 'eye-off-outline' : 'eye-outline'}
                    size={22}
                    tone="muted"
                    style={{ marginRight: 4 }}
                    onPress={() => setShown(!shown)}
                />
            }
            {...AS_TYPED}
            {...field}
        />
    );
}
