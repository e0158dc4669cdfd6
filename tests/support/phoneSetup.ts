import { device } from '../fakes/native/device';

// Skia and mediabunny must agree on this symbol, which Node 20 leaves out of a test's globals.
Symbol.dispose ??= Symbol('Symbol.dispose');

jest.mock('../../node_modules/expo-sqlite/build/ExpoSQLite', () =>
    require('../fakes/native/sqlite'),
);
jest.mock('../../node_modules/expo-file-system/src/ExpoFileSystem', () =>
    require('../fakes/native/fileSystem'),
);
jest.mock('../../node_modules/expo-sqlite/build/SQLiteDevToolsClient');
jest.mock('react-native-keyboard-controller', () =>
    require('react-native-keyboard-controller/jest'),
);
jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
);

device.wipe();

// Every test starts on a new phone.
afterEach(async () => {
    await require('@/services/db/database').closeDatabase();
    for (const store of [
        require('@/stores/session').useSession,
        require('@/stores/plans').useCachedPlans,
        require('@/stores/preferences').usePreferences,
        require('@/stores/prompts').usePrompts,
    ]) {
        store.setState(store.getInitialState(), true);
    }
    require('@/lib/keyValues').keyValues.clearAll();
    device.wipe();
});

afterAll(() => device.discard());
