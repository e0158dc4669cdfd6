import { signedInSchema, type Credentials, type ResetFinish, type SignedIn } from '@/core/contract';
import { api } from '../api';

export interface AccountsApi {
    signUp(credentials: Credentials): Promise<SignedIn>;
    logIn(credentials: Credentials): Promise<SignedIn>;
    logOut(token: string): Promise<unknown>;
    requestReset(email: string): Promise<unknown>;
    finishReset(reset: ResetFinish): Promise<SignedIn>;
    deleteAccount(credentials: Credentials): Promise<unknown>;
}

const enter = async (path: string, body: object): Promise<SignedIn> =>
    signedInSchema.parse((await api.post(path, body)).data);

export const serverAccounts: AccountsApi = {
    signUp: (credentials) => enter('/auth/signup', credentials),
    logIn: (credentials) => enter('/auth/login', credentials),
    logOut: (token) =>
        api.post('/auth/logout', {}, { headers: { Authorization: `Bearer ${token}` } }),
    requestReset: (email) => api.post('/auth/reset', { email }),
    finishReset: (reset) => enter('/auth/reset/finish', reset),
    deleteAccount: (credentials) => api.delete('/account', { data: credentials }),
};
