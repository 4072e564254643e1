import { locationService } from '../locationService';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));
jest.useFakeTimers();

const Location = jest.requireMock('expo-location');

beforeEach(() => {
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: -23.5, longitude: -46.6, accuracy: 8 },
  });
});

test('returns the coordinates and their accuracy', async () => {
  expect(await locationService.getCurrentLocation()).toEqual({
    status: 'located',
    latitude: -23.5,
    longitude: -46.6,
    accuracyMeters: 8,
  });
});

test('returns denied without permission', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });

  expect(await locationService.getCurrentLocation()).toEqual({ status: 'denied' });
});

test('returns disabled when location services are off', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });

  expect(await locationService.getCurrentLocation()).toEqual({ status: 'disabled' });
});

test('returns unavailable when positioning fails', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Current location is unavailable'));

  expect(await locationService.getCurrentLocation()).toEqual({ status: 'unavailable' });
});

test('returns unavailable after 20 seconds without a position', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const result = locationService.getCurrentLocation();
  await jest.advanceTimersByTimeAsync(20_000);

  expect(await result).toEqual({ status: 'unavailable' });
});
