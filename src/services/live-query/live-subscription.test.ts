import { ConnectionError } from '../connection-error';
import { LiveSubscription } from './live-subscription';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function subscribeToSilentSource() {
  const onFailure = jest.fn();
  const liveQuery = {
    deniedData: null,
    createSource: () => ({ start: () => undefined, stop: () => undefined }),
  };
  const subscription = new LiveSubscription(liveQuery, { onData: jest.fn(), onFailure });
  return { subscription, onFailure };
}

test('reports a lost connection if a new listener gets no answer in 10 seconds', () => {
  const { onFailure } = subscribeToSilentSource();

  jest.advanceTimersByTime(10_000);

  expect(onFailure).toHaveBeenCalledWith(new ConnectionError());
});

test('reports nothing after it has stopped', () => {
  const { subscription, onFailure } = subscribeToSilentSource();

  subscription.stop();
  jest.advanceTimersByTime(10_000);

  expect(onFailure).not.toHaveBeenCalled();
});
