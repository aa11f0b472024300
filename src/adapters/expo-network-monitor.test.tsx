import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { setAppState } from '../../tests/support/app-state';
import { createExpoNetworkMonitor } from './expo-network-monitor';

jest.mock('expo-network', () => ({
  NetworkStateType: { WIFI: 'WIFI' },
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

const CONNECTED = { isConnected: true, type: 'WIFI' };
const DISCONNECTED = { isConnected: false, type: 'NONE' };

function emitNetworkEvent(state) {
  addNetworkStateListener.mock.lastCall[0](state);
}

function waitForReadings() {
  return Promise.all(getNetworkStateAsync.mock.results.map(({ value }) => value));
}

beforeEach(() => getNetworkStateAsync.mockResolvedValue(CONNECTED));

test('is online again in the foreground although no event reports it', async () => {
  const monitor = createExpoNetworkMonitor();
  setAppState('background');
  emitNetworkEvent(DISCONNECTED);

  setAppState('active');
  await waitForReadings();

  expect(monitor.getState()).toEqual({ isOnline: true, isWifi: true });
});

test('ignores a reading that an event has overtaken', async () => {
  const monitor = createExpoNetworkMonitor();

  emitNetworkEvent(DISCONNECTED);
  await waitForReadings();

  expect(monitor.getState().isOnline).toBe(false);
});
