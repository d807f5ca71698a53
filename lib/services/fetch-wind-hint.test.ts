import { hangingWindHintSource, throwingWindHintSource } from '@/dev/fakes/wind-hint-sources';
import { POSITION } from '@/test/factories';

import { fetchWindHint } from './fetch-wind-hint';

const HOURS = [{ time: '2025-07-01T22:00:00Z', windFromDeg: 250, speedMs: 4.2 }];

function createServices(fetchHours, isOnline = true) {
  return {
    windHintSource: { fetchHours: jest.fn(fetchHours) },
    network: { isOnline: async () => isOnline },
  };
}

beforeEach(() => jest.useFakeTimers());

test('passes the position and a signal, and returns the hours', async () => {
  const services = createServices(async () => HOURS);
  expect(await fetchWindHint(services, true, POSITION)).toEqual({ status: 'fresh', hours: HOURS });
  expect(services.windHintSource.fetchHours).toHaveBeenCalledWith(
    POSITION.lat,
    POSITION.lon,
    expect.objectContaining({ aborted: false }),
  );
});

test.each([
  ['disabled', false, POSITION, true],
  ['noPosition', true, null, true],
  ['offline', true, POSITION, false],
])('reports %s without calling the source', async (status, isEnabled, position, isOnline) => {
  const services = createServices(async () => HOURS, isOnline);
  expect(await fetchWindHint(services, isEnabled, position)).toEqual({ status });
  expect(services.windHintSource.fetchHours).not.toHaveBeenCalled();
});

test.each([
  ['throws', throwingWindHintSource.fetchHours],
  ['returns no hours', async () => []],
  ['returns malformed hours', async () => [{ ...HOURS[0], windFromDeg: NaN }]],
])('a source that %s is unavailable', async (_, fetchHours) => {
  expect(await fetchWindHint(createServices(fetchHours), true, POSITION)).toEqual({
    status: 'unavailable',
  });
});

test('a source that ignores its signal times out after 8 s', async () => {
  const onResult = jest.fn();
  fetchWindHint(createServices(hangingWindHintSource.fetchHours), true, POSITION).then(onResult);
  await jest.advanceTimersByTimeAsync(7999);
  expect(onResult).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onResult).toHaveBeenCalledWith({ status: 'unavailable' });
});

test('the timeout aborts the signal', async () => {
  const services = createServices(hangingWindHintSource.fetchHours);
  fetchWindHint(services, true, POSITION);
  await jest.advanceTimersByTimeAsync(8000);
  expect(services.windHintSource.fetchHours.mock.calls[0][2].aborted).toBe(true);
});

test('a late result is dropped', async () => {
  const result = fetchWindHint(
    createServices(() => new Promise((resolve) => setTimeout(resolve, 9000, HOURS))),
    true,
    POSITION,
  );
  await jest.advanceTimersByTimeAsync(9000);
  expect(await result).toEqual({ status: 'unavailable' });
});
