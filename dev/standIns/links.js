import { setSwitch } from '../switches.js';
import { callStore } from './storefront.js';
import { askSystem } from './systemSheet.js';

export const returnToApp = () => document.dispatchEvent(new Event('visibilitychange'));

export const links = {
  async call(number) {
    const choice = await askSystem('Phone', `Call ${number}?`, { call: 'Call', fail: 'No phone app' });
    if (choice === 'fail') throw new Error('No app takes tel: links');
  },

  policies: () =>
    ['Privacy policy', 'Terms of use'].map((title) => ({ title, open: () => askSystem('Browser', title) })),

  openInMaps: ({ lat, lon, name }) => askSystem('Maps', `${name} at ${lat}, ${lon}`),

  async openSettings() {
    setSwitch(
      'location',
      await askSystem('Phone settings', 'Let Onefarer use your location?', {
        city: 'Allow',
        denied: 'Don’t allow',
      }),
    );
    returnToApp();
  },

  async manageSubscriptions() {
    const choice = await askSystem('Store subscriptions', 'Cancelling here leaves two paid days.', {
      cancel: 'Cancel them',
      keep: 'Keep them',
    });
    if (choice === 'cancel') await callStore('lapse', { inSeconds: 2 * 86_400 });
    returnToApp();
  },
};
