import { device } from '../fakes/native/device';

jest.mock('../../node_modules/expo-sqlite/build/ExpoSQLite', () =>
    require('../fakes/native/sqlite'),
);
jest.mock('../../node_modules/expo-file-system/src/ExpoFileSystem', () =>
    require('../fakes/native/fileSystem'),
);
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
