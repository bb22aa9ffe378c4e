import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { createBilling } from './billing.js';
import { createAccounts } from './firebase/accounts.js';
import { createCloudRecords } from './firebase/cloudRecords.js';
import { createContent } from './firebase/content.js';
import { createEntitlements } from './firebase/entitlements.js';
import { createPhotoPicker } from './photos.js';
import { createRecords } from './records/index.js';
import { createStorage } from './storage.js';

/**
 * Everything outside the app, as one object. An entry point hands in `connect`, which opens Firebase
 * when it is first needed, the `storefront` if it has one, and the `device` parts of docs/architecture.md.
 */
export function createServices({ connect, storefront, device }) {
  let connection;
  const firebase = () => (connection ??= connect());
  const storage = createStorage(AsyncStorage);
  const cloudFor = (uid) => createCloudRecords({ db: firebase().db, uid, photoFiles: device.photoFiles });

  return {
    ...device,
    storage,
    cloudFor,
    records: createRecords({ storage, cloudFor }),
    accounts: createAccounts(firebase),
    content: createContent(firebase),
    canSell: Boolean(storefront),
    billingFor: (uid) => createBilling({ storefront, entitlements: createEntitlements(firebase), uid }),
    photoPicker: createPhotoPicker(device.photoFiles),
    newId: () => randomUUID(),
    locale: () => getLocales()[0],
    appVersion: () => Constants.expoConfig.version,
    watchForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
      return () => subscription.remove();
    },
  };
}
