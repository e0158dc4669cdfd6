import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { FIRST_MARKUP_COLOR } from '@/core/markup/palette';
import { keptInKeyValues } from '@/lib/keyValues';

export interface Preferences {
    readonly markupColor: string;
    readonly showAllTooltips: boolean;
    readonly narrateImageTakes: boolean;
    readonly highlightTaps: boolean;
}

const DEFAULTS: Preferences = {
    markupColor: FIRST_MARKUP_COLOR,
    showAllTooltips: false,
    narrateImageTakes: false,
    highlightTaps: true,
};

export const usePreferences = create<Preferences>()(
    persist(() => DEFAULTS, { name: 'preferences', storage: keptInKeyValues() }),
);
