// The real App, with the backend and the device's parts in memory.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../../src/App.js';
import { DatePicker } from '../../../src/components/phone/DatePicker.js';
import { StreetMap } from '../../../src/components/phone/StreetMap.js';
import { canShowStreets } from '../../../src/config/maps.js';
import { GUEST, PROFILE_ID } from '../../../src/constants/records.js';
import { links } from '../../../src/services/device/links.js';
import { photoFiles } from '../../../src/services/device/photoFiles.js';
import { createServices } from '../../../src/services/index.js';
import { createRecords } from '../../../src/services/records/index.js';
import { NO_ENTITLEMENT } from '../../../src/utils/access.js';
import { usableDocuments } from '../../../src/utils/content.js';
import { builtWith } from '../../phone/support/build.js';
import { CENTRE, CONTENT, INDEX, NOW, PROFILE } from './city.js';

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  builtWith({ hasMapsKey: true, policies: { privacy: 'https://example.com/privacy' } });
  await AsyncStorage.clear();
});

const served = (collections) => async () =>
  Object.fromEntries(Object.entries(collections).map(([name, docs]) => [name, usableDocuments(name, docs)]));

function memoryAccounts() {
  let onUser;
  return {
    watch(listener) {
      onUser = listener;
      return () => {};
    },
    create: async ({ email }) => onUser({ uid: 'ana', email }),
  };
}

function memoryServices(device) {
  const services = createServices({
    storefront: null,
    device: {
      connectivity: { watch: () => () => {} },
      location: {
        permission: async () => 'granted',
        async watch(onPosition) {
          onPosition(CENTRE);
          return () => {};
        },
      },
      links,
      photoFiles,
      DatePicker,
      getStreetMap: () => (canShowStreets() ? StreetMap : null),
      ...device,
    },
  });
  const cloudFor = () => ({ pull: async () => ({ records: [] }), push: async () => true });
  return {
    ...services,
    accounts: memoryAccounts(),
    records: createRecords({ storage: services.storage, cloudFor }),
    billingFor: () => ({ currentEntitlement: async () => NO_ENTITLEMENT }),
    content: { fetchIndex: served(INDEX), fetchCity: served(CONTENT) },
  };
}

// A phone refuses a string outside <Text>. Neither a browser nor the test renderer minds.
const strayStrings = ({ type, children }) =>
  type === 'Text'
    ? []
    : (children ?? []).flatMap((child) => (typeof child === 'string' ? child : strayStrings(child)));

/** Moves the test's clock past the app's promises and short timers. */
async function settle() {
  await act(() => jest.advanceTimersByTimeAsync(400));
  expect(strayStrings({ children: [screen.toJSON()].flat() })).toEqual([]);
}

// A sheet and its backdrop are both modal, so Testing Library takes each for hidden by the other.
const inSheet = (label) => screen.getByLabelText(label, { includeHiddenElements: true });

export async function tap(...labels) {
  for (const label of labels) {
    fireEvent.press(
      screen.queryAllByLabelText(label).find(({ props }) => props.accessible) ?? inSheet(label),
    );
    await settle();
  }
}

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

/** Starts the app on whatever this phone holds. */
export async function launch(device) {
  render(<App services={memoryServices(device)} />);
  // Once for the first screen, and once for the background work that it starts.
  await settle();
  await settle();
}

/** Starts with the quiz done, and opens the Shortlist. */
export async function launchInCity(device) {
  const { records } = memoryServices();
  await records.open(GUEST, () => {});
  await records.edit([{ kind: 'profile', record: { ...PROFILE, id: PROFILE_ID } }]);
  await launch(device);
  await tap(/^Porto Claro/);
}
