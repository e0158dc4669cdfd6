import type { GlyphName } from '@/components/ui/Glyph';
import type { Sound } from '@/core/recording/take';
import { screenRecorder } from '@/lib/recorder';

interface Wording {
    readonly advice: readonly (readonly [GlyphName, string])[];
    readonly whileRecording: string;
    readonly whenDenied: string;
}

const PAUSE_ON_EACH = ['hand-left-outline', 'Rest for a second on each screen you want.'] as const;

const BY_PLATFORM: Record<typeof screenRecorder.platform, Wording> = {
    ios: {
        advice: [
            ['moon-outline', 'Turn on Do Not Disturb, as notifications are recorded too.'],
            ['apps-outline', 'Tap Start Broadcast, then open the app you want to show.'],
            PAUSE_ON_EACH,
            ['return-down-back-outline', 'Come back here to stop.'],
        ],
        whileRecording: 'Open the app you want to show. Come back here to stop.',
        whenDenied: 'Allow screen recording under Screen Time in Settings.',
    },
    android: {
        advice: [
            ['moon-outline', 'Turn on Do Not Disturb, as notifications are recorded too.'],
            ['apps-outline', 'After the countdown, open the app you want to show.'],
            PAUSE_ON_EACH,
            ['return-down-back-outline', 'Come back here to stop, or use the notification.'],
        ],
        whileRecording: 'Open the app you want to show. Come back here to stop.',
        whenDenied: 'Android asks before every recording. Try again and allow it.',
    },
    browser: {
        advice: [
            ['browsers-outline', 'Choose the tab, window or screen you want to show.'],
            PAUSE_ON_EACH,
            ['return-down-back-outline', 'Come back to this tab to stop.'],
        ],
        whileRecording: 'Go to what you are sharing. Come back to this tab to stop.',
        whenDenied: 'Your browser asks before every recording. Try again and choose what to share.',
    },
};

export const WORDING = BY_PLATFORM[screenRecorder.platform];

export const SOUND_NOTES: Record<Sound, string> = {
    narrated: 'Microphone on',
    off: 'Microphone off',
    denied: 'Microphone access is denied, so this recording has no sound.',
};

export const BROWSER_SETTINGS =
    'A web page cannot open them for you. Use the icon beside the address to check this site’s permissions. On a Mac, also allow your browser under System Settings, Privacy & Security, Screen Recording.';
