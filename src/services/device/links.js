import { Linking, Platform } from 'react-native';

// A geo: link holds its label in brackets, which encodeURIComponent leaves alone.
const encode = (text) => encodeURIComponent(text).replace(/\(/g, '%28').replace(/\)/g, '%29');

/** Hand-offs to other apps. Each rejects when no app takes it. */
export const links = {
  call: (number) => Linking.openURL(`tel:${number.replace(/[^\d+*]/g, '')}`),

  openInMaps: ({ lat, lon, name }) =>
    Linking.openURL(
      Platform.OS === 'ios'
        ? `maps://?ll=${lat},${lon}&q=${encode(name)}`
        : `geo:${lat},${lon}?q=${lat},${lon}(${encode(name)})`,
    ),

  openSettings: () => Linking.openSettings(),

  manageSubscriptions: () =>
    Linking.openURL(
      Platform.OS === 'ios'
        ? 'https://apps.apple.com/account/subscriptions'
        : 'https://play.google.com/store/account/subscriptions',
    ),
};
