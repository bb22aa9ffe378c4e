// The browser's entry point: the real app, the emulators, and a stand-in for each part that needs a phone.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from '../src/App.js';
import { createServices } from '../src/services/index.js';
import { Workbench } from './panel/Workbench.js';
import { DatePicker } from './standIns/DatePicker.js';
import { calendar, sharing } from './standIns/downloads.js';
import { connectToEmulators } from './standIns/emulators.js';
import { links } from './standIns/links.js';
import { location } from './standIns/location.js';
import { connectivity, obeyNetworkSwitch } from './standIns/network.js';
import { photoFiles } from './standIns/photoFiles.js';
import { storefront } from './standIns/storefront.js';

obeyNetworkSwitch();

const services = createServices({
  connect: () => connectToEmulators(),
  storefront,
  device: {
    calendar,
    clearTemporaryFiles: async () => {},
    connectivity,
    links,
    location,
    photoFiles,
    sharing,
    DatePicker,
    getStreetMap: () => null,
  },
});

registerRootComponent(() => (
  <Workbench>
    <App services={services} />
  </Workbench>
));
