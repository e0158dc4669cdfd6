import { router } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { View, type TextInput } from 'react-native';
import { credentialsSchema, signUpSchema } from '@/core/contract';
import { useForm } from '@/hooks/useForm';
import { signIn, signUp } from '@/services/account';
import { ErrorLine } from '../ui/Field';
import { DARK } from '../ui/look';
import { PillButton } from '../ui/PillButton';
import { EmailField, PasswordField } from './CredentialFields';
import { Welcome } from './Welcome';

/** Signing in and creating an account are separate modes, so a typo never makes an account. */
export function EntryForm(): ReactNode {
    const { tw } = DARK;
    const [creating, setCreating] = useState(false);
    const password = useRef<TextInput>(null);
    const { field, submit, failure, clearErrors } = useForm(
        creating ? signUpSchema : credentialsSchema,
        { email: '', password: '' },
        creating ? signUp : signIn,
    );

    return (
        <Welcome heading={creating ? 'Create your account' : 'Sign in to your guides'}>
            <EmailField
                {...field('email')}
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => password.current?.focus()}
            />
            <PasswordField
                {...field('password')}
                ref={password}
                isNew={creating}
                onSubmitEditing={() => submit.run()}
            />
            <ErrorLine message={failure} />
            <PillButton
                label="Continue"
                size="large"
                busy={submit.busy}
                style={tw`mt-1`}
                onPress={submit.run}
            />
            <View style={tw`flex-row flex-wrap justify-center`}>
                <PillButton
                    label={creating ? 'Sign in' : 'Create account'}
                    kind="quiet"
                    size="small"
                    onPress={() => {
                        clearErrors();
                        setCreating(!creating);
                    }}
                />
                {!creating && (
                    <PillButton
                        label="Forgot password?"
                        kind="quiet"
                        size="small"
                        onPress={() => router.push('/reset-password')}
                    />
                )}
            </View>
        </Welcome>
    );
}
