import type { ReactNode } from 'react';
import { View } from 'react-native';
import { credentialsSchema } from '@/core/contract';
import { useForm } from '@/hooks/useForm';
import { deleteAccount } from '@/services/account';
import { showToast } from '@/stores/prompts';
import { useSession } from '@/stores/session';
import { ErrorLine } from '../ui/Field';
import { useLook } from '../ui/look';
import { Page } from '../ui/Page';
import { PillButton } from '../ui/PillButton';
import { Words } from '../ui/Words';
import { PasswordField } from './CredentialFields';

const passwordSchema = credentialsSchema.pick({ password: true });

export function AccountDeletion(): ReactNode {
    const { tw } = useLook();
    const email = useSession((session) => session.author?.email);
    const { field, submit, failure } = useForm(
        passwordSchema,
        { password: '' },
        async ({ password }) => {
            await deleteAccount(password);
            showToast('Your account and its guides have been deleted.');
        },
    );

    return (
        <Page scrolls title="Delete account" parent="/settings">
            <View style={tw`gap-4 px-5 pt-2`}>
                <Words variant="strong">Your guides exist only on this device.</Words>
                <Words tone="muted">
                    {`Deleting ${email} removes its guides, recordings and exports from this device, and its uploads from the server. This cannot be undone, so export what you want to keep first.`}
                </Words>
                <PasswordField {...field('password')} returnKeyType="done" />
                <ErrorLine
                    message={failure && `${failure.replace(/\.$/, '')}. Nothing was deleted.`}
                />
                <PillButton
                    label="Delete account and guides"
                    kind="danger"
                    busy={submit.busy}
                    onPress={submit.run}
                />
            </View>
        </Page>
    );
}
