import type { Plan } from '@/core/guide/limits';
import { cachePlan } from '@/stores/plans';
import { useSession } from '@/stores/session';

/** Signs in without the server. The same name is the same account. */
export function signInAs(name = 'trainer', plan: Plan = 'free') {
    const author = { id: name, email: `${name}@example.test` };
    cachePlan(author.id, { plan, planExpiresAt: null });
    useSession.setState({ author });
    return author;
}
