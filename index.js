import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './src/App.js';
import { DatePicker } from './src/components/phone/DatePicker.js';
import { StreetMap } from './src/components/phone/StreetMap.js';
import { firebaseSettings } from './src/config/firebase.js';
import { canShowStreets } from './src/config/maps.js';
import { authPersistence } from './src/services/device/authPersistence.js';
import { calendar } from './src/services/device/calendar.js';
import { connectivity } from './src/services/device/connectivity.js';
import { links } from './src/services/device/links.js';
import { location } from './src/services/device/location.js';
import { photoFiles } from './src/services/device/photoFiles.js';
import { sharing } from './src/services/device/sharing.js';
import { clearTemporaryFiles } from './src/services/device/temporaryFiles.js';
import { connectFirebase } from './src/services/firebase/connection.js';
import { createServices } from './src/services/index.js';
import { Unconfigured } from './src/Unconfigured.js';

preventAutoHideAsync();

const { options, missing } = firebaseSettings();

const services = createServices({
  connect: () => connectFirebase(options, authPersistence()),
  // The stores' own purchase sheet needs native code. docs/billing.md says what to hand in here.
  storefront: null,
  device: {
    calendar,
    clearTemporaryFiles,
    connectivity,
    links,
    location,
    photoFiles,
    sharing,
    DatePicker,
    getStreetMap: () => (canShowStreets() ? StreetMap : null),
  },
});

registerRootComponent(() =>
  missing.length ? <Unconfigured missing={missing} /> : <App services={services} />,
);
