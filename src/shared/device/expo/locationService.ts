import * as Location from 'expo-location';
import type { LocationResult, LocationService } from '../contracts/system';

const POSITION_TIMEOUT_MS = 20_000;

/** expo-location has no timeout option, and indoors a request can stay pending indefinitely. */
function getPositionWithTimeout(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

async function requestLocation(): Promise<LocationResult> {
  // iOS reports the permission as denied while location services are off, so services come first.
  if (!(await Location.hasServicesEnabledAsync())) {
    return { status: 'disabled' };
  }
  const permission = await Location.requestForegroundPermissionsAsync();
  if (permission.status !== 'granted') {
    return { status: 'denied' };
  }
  const { latitude, longitude, accuracy } = (await getPositionWithTimeout()).coords;
  return { status: 'located', latitude, longitude, accuracyMeters: accuracy };
}

export const locationService: LocationService = {
  getCurrentLocation: () => requestLocation().catch(() => ({ status: 'unavailable' })),
};
