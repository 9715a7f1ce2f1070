import * as Location from 'expo-location';
import { formatAddress } from '../lib/address';

// With only approximate location allowed, a position can be wrong by kilometres.
const MAX_ACCURACY_METERS = 100;

let hasPrompted = false;

/** Foreground location. A position request may never resolve, so callers apply a timeout. */
export const location = {
  /**
   * Resolves to whether location is allowed. The system prompt appears at most once per launch:
   * Android reports an expired "Only this time" grant as a denial that may be asked again.
   */
  async requestPermission() {
    const permission = await Location.getForegroundPermissionsAsync();
    if (permission.granted || !permission.canAskAgain || hasPrompted) {
      return permission.granted;
    }
    hasPrompted = true;
    return (await Location.requestForegroundPermissionsAsync()).granted;
  },

  /** @returns {Promise<{lat: number, lng: number}>} */
  async getPosition() {
    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      // Android would otherwise show its location settings dialog at every door.
      mayShowUserSettingsDialog: false,
    });
    if (coords.accuracy > MAX_ACCURACY_METERS) {
      throw new Error(`accuracy must be at most ${MAX_ACCURACY_METERS} m, got ${coords.accuracy}`);
    }
    return { lat: coords.latitude, lng: coords.longitude };
  },

  /** Resolves to the address at a position, or null. It can reject without a connection. */
  async findAddress({ lat, lng }) {
    const [result] = await Location.reverseGeocodeAsync({ latitude: lat, longitude: lng });
    if (!result?.street) {
      return null;
    }
    const { streetNumber, street, city, region, postalCode } = result;
    return formatAddress({ houseNumber: streetNumber, street, city, state: region, postalCode });
  },
};
