import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { resetFinishSchema, resetRequestSchema } from '@/core/contract';
import { useForm } from '@/hooks/useForm';
import { useLeave } from '@/hooks/useLeave';
import { finishReset, requestReset } from '@/services/account';
import { showToast } from '@/stores/prompts';
import { ErrorLine } from '../ui/Field';
import { DARK } from '../ui/look';
import { PillButton } from '../ui/PillButton';
import { Words } from '../ui/Words';
import { EmailField, PasswordField } from './CredentialFields';
import { Welcome } from './Welcome';

export function ResetRequestForm(): ReactNode {
    const [sentTo, setSentTo] = useState<string | null>(null);
    const leave = useLeave('/');
    const { field, submit, failure } = useForm(
        resetRequestSchema,
        { email: '' },
        async ({ email }) => {
            await requestReset(email);
            setSentTo(email);
        },
    );

    return (
        <Welcome heading="Reset your password">
            {sentTo ? (
                <Words role="status" style={DARK.tw`text-center`}>
                    {`If ${sentTo} has an account, a link to choose a new password is on its way.`}
                </Words>
            ) : (
                <>
                    <EmailField
                        {...field('email')}
                        returnKeyType="send"
                        onSubmitEditing={() => submit.run()}
                    />
                    <ErrorLine message={failure} />
                    <PillButton
                        label="Send reset link"
                        size="large"
                        busy={submit.busy}
                        onPress={submit.run}
                    />
                </>
            )}
            <PillButton label="Back to sign in" kind="quiet" size="small" onPress={leave} />
        </Welcome>
    );
}

export function NewPasswordForm({ token }: { token: string }): ReactNode {
    const { field, submit, failure } = useForm(
        resetFinishSchema,
        { token, password: '' },
        async (reset) => {
            await finishReset(reset);
            showToast('Password changed. Use it to sign in on your other devices.');
            router.replace('/');
        },
    );

    return (
        <Welcome heading="Choose a new password">
            <PasswordField isNew {...field('password')} onSubmitEditing={() => submit.run()} />
            <ErrorLine message={failure ?? field('token').error} />
            <PillButton
                label="Save password"
                size="large"
                busy={submit.busy}
                onPress={submit.run}
            />
            <PillButton
                label="Get a new link"
                kind="quiet"
                size="small"
                onPress={() => router.replace('/reset-password')}
            />
        </Welcome>
    );
}
