import { Linking, Platform } from 'react-native';
import { policyPages } from '../../config/policies.js';

// A geo: link holds its label in brackets, which encodeURIComponent leaves alone.
const encode = (text) => encodeURIComponent(text).replace(/\(/g, '%28').replace(/\)/g, '%29');

/** Hand-offs to other apps. Each rejects when no app takes it. */
export const links = {
  async call(number) {
    const url = `tel:${number.replace(/[^\d+*#]/g, '').replace(/#/g, '%23')}`;
    try {
      await Linking.openURL(url);
    } catch (error) {
      // iOS also rejects when the user cancels its own "Call?" question.
      if (Platform.OS !== 'ios' || !(await Linking.canOpenURL(url))) throw error;
    }
  },

  openInMaps: ({ lat, lon, name }) =>
    Linking.openURL(
      Platform.OS === 'ios'
        ? `maps://?ll=${lat},${lon}&q=${encode(name)}`
        : `geo:${lat},${lon}?q=${lat},${lon}(${encode(name)})`,
    ),

  openSettings: () => Linking.openSettings(),

  policies: () => policyPages().map(({ title, url }) => ({ title, open: () => Linking.openURL(url) })),

  manageSubscriptions: () =>
    Linking.openURL(
      Platform.OS === 'ios'
        ? 'https://apps.apple.com/account/subscriptions'
        : 'https://play.google.com/store/account/subscriptions',
    ),
};
