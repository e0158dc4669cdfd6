import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import { explain } from '@/core/problem';

const TAB_LOCK = 'guide-creator-tab';

// A reload asks for the lock a moment before the old page has let it go.
const OTHER_TAB_AFTER_MS = 1000;

function announce(title: string, detail: string): void {
    const notice = document.createElement('main');
    notice.className = 'notice';
    notice.appendChild(document.createElement('h1')).textContent = title;
    notice.appendChild(document.createElement('p')).textContent = detail;
    document.getElementById('root')?.replaceChildren(notice);
}

/** Only one tab can open the database. A later one waits, and starts when the first closes. */
function becomeOnlyTab(): Promise<void> {
    const waiting = setTimeout(
        () =>
            announce(
                'Guide Creator is open in another tab',
                'Carry on there, or close that tab and this one will start.',
            ),
        OTHER_TAB_AFTER_MS,
    );
    return new Promise((resolve) => {
        void navigator.locks.request(TAB_LOCK, () => {
            clearTimeout(waiting);
            resolve();
            return new Promise(() => undefined);
        });
    });
}

/** Gets a browser ready to run the app, or says on the page why it cannot. */
export async function prepareBrowser(): Promise<boolean> {
    if (!window.isSecureContext) {
        announce(
            'This address is not secure',
            'Browsers allow screen recording and file storage only over HTTPS or on localhost. Open Guide Creator at such an address.',
        );
        return false;
    }
    try {
        await Promise.all([
            becomeOnlyTab(),
            LoadSkiaWeb({ locateFile: (name: string) => `/${name}` }),
        ]);
    } catch (error) {
        announce('Guide Creator could not start', explain(error));
        return false;
    }
    void navigator.storage.persist();
    if (!__DEV__) void navigator.serviceWorker?.register('/offline.js');
    return true;
}
