import { act, renderHook } from '@testing-library/react-native';

import { fetchStreamUrl } from '@/platform/video';

import { useStream } from '../useStream';

jest.mock('@/platform/video');

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

async function open() {
  const { result } = await renderHook(() => useStream('bridge', true, 'clam'));
  await pass(0);
  return result;
}

beforeEach(() => {
  jest.useFakeTimers();
  fetchStreamUrl.mockReset().mockImplementation(async (id) => `/${id}.mp4`);
});
afterEach(() => jest.useRealTimers());

test('a clip that failed is tried again, and the notice stays until it plays', async () => {
  const stream = await open();
  await act(() => stream.current.fail());
  await pass(2_000);
  expect(stream.current).toMatchObject({ url: '/bridge.mp4', failed: true });
  await act(() => stream.current.ready());
  expect(stream.current).toMatchObject({ playing: true, failed: false });
});

test('it gives up after three more tries, until the person asks', async () => {
  fetchStreamUrl.mockRejectedValue(new Error('503'));
  const stream = await open();
  for (let minute = 0; minute < 6; minute++) await pass(60_000);
  expect(fetchStreamUrl).toHaveBeenCalledTimes(4);
  await act(async () => stream.current.retry());
  expect(fetchStreamUrl).toHaveBeenCalledTimes(5);
});

test('the next clip is asked for once this one plays', async () => {
  const stream = await open();
  expect(fetchStreamUrl.mock.calls).toEqual([['bridge']]);
  await act(() => stream.current.ready());
  expect(fetchStreamUrl.mock.calls).toEqual([['bridge'], ['clam']]);
});
