/* eslint-disable @typescript-eslint/no-require-imports */
// No phone runs these tests. Each double repeats the awkward habits of its library, as read from the library's source.

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
require('react-native-gesture-handler/jestSetup');
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => require('./doubles/listLayout'));
for (const picker of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${picker}Picker`, () =>
    require('./doubles/datePicker'),
  );
}
jest.mock('expo-camera', () => require('./doubles/camera'));
jest.mock('expo-location', () => require('./doubles/location'));
jest.mock('expo-print', () => require('./doubles/print'));
jest.mock('expo-secure-store', () => require('./doubles/secureStore'));
jest.mock('expo-sharing', () => require('./doubles/sheets'));
jest.mock('react-native/Libraries/Share/Share', () => ({ default: require('./doubles/sheets').Share }));
jest.mock('react-native/Libraries/Modal/Modal', () => ({ default: require('./doubles/sheets').Modal }));
jest.mock('react-native/Libraries/Components/TextInput/TextInput', () => require('./doubles/TextInput'));
jest.mock('react-native-maps', () => require('./doubles/maps'));
jest.mock('@expo/vector-icons/MaterialCommunityIcons', () => 'Icon');
