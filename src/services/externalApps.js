import { Linking, Platform } from 'react-native';

const DIRECTIONS_URL_PREFIX = Platform.OS === 'ios' ? 'maps://?daddr=' : 'geo:0,0?q=';

export const externalApps = {
  openDialer: (phone) => Linking.openURL(`tel:${phone}`),
  openMessages: (phone) => Linking.openURL(`sms:${phone}`),
  openEmail: (email) =>
    Linking.openURL(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`),
  openDirections: (address) => Linking.openURL(DIRECTIONS_URL_PREFIX + encodeURIComponent(address)),
  openSystemSettings: () => Linking.openSettings(),
};
