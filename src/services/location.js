import * as Location from 'expo-location';
import { formatAddress } from '../lib/address';

/** Foreground location. A position request may never resolve, so callers apply a timeout. */
export const location = {
  /** Resolves to whether location is allowed. The system prompt appears only the first time. */
  async requestPermission() {
    const permission = await Location.getForegroundPermissionsAsync();
    if (permission.status !== Location.PermissionStatus.UNDETERMINED) {
      return permission.granted;
    }
    return (await Location.requestForegroundPermissionsAsync()).granted;
  },

  /** @returns {Promise<{lat: number, lng: number}>} */
  async getPosition() {
    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      // Android would otherwise show its location settings dialog at every door.
      mayShowUserSettingsDialog: false,
    });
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
