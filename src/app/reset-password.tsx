import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { NewPasswordForm, ResetRequestForm } from '@/components/account/ResetForms';

export default function ResetPasswordRoute(): ReactNode {
    const { token } = useLocalSearchParams<{ token?: string }>();
    return token ? <NewPasswordForm token={token} /> : <ResetRequestForm />;
}
