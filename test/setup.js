require('react-native-gesture-handler/jestSetup');
require('@shopify/flash-list/jestSetup');

const { configure } = require('@testing-library/react-native');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);
jest.mock('@/platform/backendUrl', () => ({
  backendUrl: () => require('./device').device.backendUrl,
}));

// Node's own client reaches the real backend; the preset's XMLHttpRequest does not.
jest.mock('axios', () => jest.requireActual('../node_modules/axios/dist/node/axios.cjs'));

configure({ asyncUtilTimeout: 15_000 });

// Real SQLite and a real backend answer in their own time, outside any `act`.
const report = console.error;
console.error = (...parts) => /not wrapped in act/.test(parts[0]) || report(...parts);

// react-native-modal calls it. docs/phones.md says what that means for upgrades.
const warn = console.warn;
console.warn = (...parts) =>
  /^InteractionManager has been/.test(parts[0]) || warn(...parts);
