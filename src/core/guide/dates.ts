import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import type { Instant } from './model';

/** "Edited today", "Edited yesterday", "Edited 3 Mar" or "Edited 3 Mar 2025". */
export function editedText(editedAt: Instant, now: Instant): string {
    const daysAgo = differenceInCalendarDays(now, editedAt);
    if (daysAgo === 0) return 'Edited today';
    if (daysAgo === 1) return 'Edited yesterday';
    return `Edited ${format(editedAt, isSameYear(editedAt, now) ? 'd MMM' : 'd MMM yyyy')}`;
}

export const madeText = (madeAt: Instant): string => format(madeAt, 'd MMM, HH:mm');
