// Only third-party packages with native code are mocked. Everything else is handed in as a service.
import { configure } from '@testing-library/react-native';

import { WAIT_TIMEOUT_MS } from '../wait-until';

jest.mock('expo-video', () => jest.requireActual('../mocks/expo-video'));
jest.mock('expo-clipboard', () => jest.requireActual('../mocks/expo-clipboard'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// Without a layout pass FlashList renders no rows. This viewport fits 40 of them.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 4000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 4000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

configure({ asyncUtilTimeout: WAIT_TIMEOUT_MS });

// Firestore listeners update the screens at any time, so updates cannot be wrapped in `act`.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
