import { router, type Href } from 'expo-router';

/** Goes back, or to `parent` when a deep link or a reload left no screen to go back to. */
export function useLeave(parent: Href): () => void {
    return () => (router.canGoBack() ? router.back() : router.replace(parent));
}
