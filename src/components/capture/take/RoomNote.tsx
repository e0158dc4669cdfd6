import type { ReactNode } from 'react';
import { DARK } from '@/components/ui/look';
import { Words } from '@/components/ui/Words';
import { roomForSteps } from '@/core/guide/limits';
import { counted } from '@/core/text';
import { usePlan } from '@/hooks/usePlan';

/** How many steps the guide can still take, so that a limit is never a surprise. */
export function RoomNote({ stepCount, adding }: { stepCount: number; adding: number }): ReactNode {
    const plan = usePlan();
    const room = roomForSteps(plan, stepCount);
    const over = adding - room;
    if (plan === 'subscriber' && over <= 0) return null;
    const left = room === 0 ? 'No room for more steps' : `Room for ${counted(room, 'more step')}`;
    const where = plan === 'free' ? 'on the free plan' : 'in this guide';
    const advice = over > 0 ? `. Remove ${over}${plan === 'free' ? ' or subscribe' : ''}.` : '';
    return (
        <Words
            variant="meta"
            tone={over > 0 ? 'danger' : 'muted'}
            aria-live="polite"
            style={DARK.tw`text-center`}>
            {`${left} ${where}${advice}`}
        </Words>
    );
}
