import { create, isAxiosError, isCancel, type AxiosError } from 'axios';
import { refusalSchema, type Refusal } from '@/core/contract';
import { Problem } from '@/core/problem';
import { Cancelled } from '@/core/work';
import { apiAddress } from '@/lib/apiAddress';
import { vault } from '@/lib/vault';
import { useSession } from '@/stores/session';

export class NoConnection extends Problem {
    constructor() {
        super('No connection');
    }
}

/** The server answered, and said no. */
export class Refused extends Problem {
    constructor(
        readonly status: number,
        readonly code: Refusal['code'],
        message: string,
    ) {
        super(message);
    }
}

/** Every call rejects with NoConnection, Refused or Cancelled. */
export const api = create({ baseURL: apiAddress ?? undefined, timeout: 10_000 });

async function bearer(): Promise<string | undefined> {
    const token = await vault.read();
    return token ? `Bearer ${token}` : undefined;
}

api.interceptors.request.use(async (request) => {
    if (apiAddress === '')
        throw new Problem(
            'This build has no server address. Build it with EXPO_PUBLIC_API_URL set.',
        );
    request.headers.Authorization ??= await bearer();
    return request;
});

async function toProblem({ response, config }: AxiosError): Promise<Problem> {
    if (!response) return new NoConnection();
    const { status, data } = response;
    const { code, message } = refusalSchema.safeParse(data).data ?? {
        code: status === 401 ? 'signed-out' : 'server-error',
        message: `The server could not do that (error ${status}).`,
    };
    // A late answer to an earlier session must not end the present one.
    if (code === 'signed-out' && config?.headers.Authorization === (await bearer())) {
        useSession.setState({ author: null });
        await vault.clear();
    }
    return new Refused(status, code, message);
}

api.interceptors.response.use(undefined, async (error: unknown) => {
    if (isCancel(error)) throw new Cancelled();
    throw isAxiosError(error) ? await toProblem(error) : error;
});
