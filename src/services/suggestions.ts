import type { Recording } from '@/core/guide/model';
import { suggestSteps, type Suggestion } from '@/core/suggest/suggestSteps';
import type { WorkOptions } from '@/core/work';
import { withFrames } from '@/lib/video/frames';

interface SuggestOptions extends WorkOptions {
    onSuggestion?: (suggestion: Suggestion) => void;
}

/** Reads a take on a decoder of its own, so that scrubbing goes on meanwhile. */
export function findSuggestions(
    recording: Recording,
    { onSuggestion, ...options }: SuggestOptions = {},
): Promise<Suggestion[]> {
    return withFrames(recording.localUri, async (frames) => {
        const found: Suggestion[] = [];
        for await (const suggestion of suggestSteps(frames, recording, options)) {
            found.push(suggestion);
            onSuggestion?.(suggestion);
        }
        return found;
    });
}
