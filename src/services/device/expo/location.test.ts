import * as Location from 'expo-location';

import { LOCATION_TASK_NAME, locationProvider } from './location';

jest.mock('expo-location');

const onFix = jest.fn();
const onUnavailable = jest.fn();
const remove = jest.fn();

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  jest.resetAllMocks();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.watchPositionAsync.mockResolvedValue({ remove });
});

test.each([
  ['undetermined', false, 'undetermined'],
  ['denied', false, 'denied'],
  ['granted', false, 'foreground'],
  ['granted', true, 'background'],
])('foreground %s with background %s is %s', async (status, granted, expected) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status });
  Location.getBackgroundPermissionsAsync.mockResolvedValue({ granted });
  expect(await locationProvider.getPermission()).toBe(expected);
});

test('background permission is not requested without foreground permission', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });
  expect(await locationProvider.requestBackgroundPermission()).toBe('denied');
  expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
});

test('a watch starts with the last known fix', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue({
    coords: { latitude: 1, longitude: 2, accuracy: 3 },
    timestamp: 4,
  });
  locationProvider.watchPosition(onFix, onUnavailable);
  await jest.advanceTimersByTimeAsync(0);
  expect(onFix).toHaveBeenCalledWith({ lat: 1, lng: 2, accuracyM: 3, timestamp: 4 });
});

test('a watch reports that services are off, and starts once they are on', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValueOnce(false);
  locationProvider.watchPosition(onFix, onUnavailable);
  await jest.advanceTimersByTimeAsync(20_000);
  expect(onUnavailable).toHaveBeenCalledTimes(1);
  expect(Location.watchPositionAsync).toHaveBeenCalledTimes(1);
});

test('a watch stopped while it starts leaves no subscription', async () => {
  locationProvider.watchPosition(onFix, onUnavailable)();
  await jest.advanceTimersByTimeAsync(20_000);
  expect(remove).toHaveBeenCalledTimes(Location.watchPositionAsync.mock.calls.length);
  expect(jest.getTimerCount()).toBe(0);
});

test('background updates use GPS every 200 m in a foreground service, without pausing', async () => {
  await locationProvider.startBackgroundUpdates();
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    LOCATION_TASK_NAME,
    expect.objectContaining({
      accuracy: Location.Accuracy.High,
      distanceInterval: 200,
      pausesUpdatesAutomatically: false,
      foregroundService: expect.any(Object),
    }),
  );
});

test.each([
  [true, 1],
  [false, 0],
])('with hasStarted %s, stopping unregisters %i tasks', async (hasStarted, callCount) => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(hasStarted);
  await locationProvider.stopBackgroundUpdates();
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(callCount);
});
