import { createStore } from '../../../src/store/index.js';
import { saveEntry } from '../../../src/store/journal.js';
import { launch, startBackgroundWork } from '../../../src/store/launch.js';
import { editRecords, selectRecord, selectRecords } from '../../../src/store/records.js';
import { selectLaunch, selectToast } from '../../../src/store/session.js';
import { enterAccount } from '../../../src/store/signIn.js';
import { failure } from '../../../src/utils/failures.js';
import { change } from '../../fixtures/records.js';
import { createDisk, createPhotoFiles } from '../../sync/support/device.js';
import { intercepted } from '../../sync/support/server.js';
import { createBackend, loginOf } from './backend.js';
import { servicesFor } from './services.js';

/** 21:00 on a Tuesday in the invented cities. */
export const START = Date.UTC(2027, 2, 16, 12);

/** Moves Jest's clock on. The default is just enough for the sync that follows an edit. */
export const pass = (ms = 1000) => jest.advanceTimersByTimeAsync(ms);

// What can go in `phone.trouble`, under the name of a request.
export const fails = () => Promise.reject(failure('unavailable'));
export const neverAnswers = () => new Promise(() => {});

function createPhone(backend, settings) {
  let stop;
  const phone = {
    disk: createDisk(),
    photoFiles: createPhotoFiles(),
    online: true,
    session: null,
    clockError: 0,
    purchases: [],
    listeners: {},
    trouble: {},
    ...settings,

    /** Kills the app, if it runs, and starts it as App.js does. */
    async launch() {
      stop?.();
      phone.requests = [];
      phone.toasts = [];
      const services = servicesFor(phone, backend);
      const store = createStore(services);
      let shown;
      const unsubscribe = store.subscribe(() => {
        const toast = selectToast(store.getState());
        if (toast && toast !== shown) phone.toasts.push(toast.message);
        shown = toast;
      });
      phone.store = store;
      await store.dispatch(launch());
      const stopWork = phone.select(selectLaunch) === 'ready' ? store.dispatch(startBackgroundWork()) : null;
      stop = () => {
        unsubscribe();
        stopWork?.();
        // Its timers can't be told from other phones', so they are left with nothing to call.
        services.records = intercepted(services.records, neverAnswers);
      };
      await pass();
    },

    select: (selector, ...args) => selector(phone.store.getState(), ...args),
    record: (kind, id) => phone.select(selectRecord, kind, id),
    idsOf: (kind) => Object.keys(phone.select(selectRecords(kind))).sort(),
    fileIds: () => [...phone.photoFiles.files.keys()].sort(),

    /** Dispatches, and lets whatever follows from it happen. */
    async run(action) {
      const result = await phone.store.dispatch(action);
      await pass();
      return result;
    },
    edit: (...changes) => phone.run(editRecords(changes)),
    signIn: (name, how = 'signIn') => phone.run(enterAccount(how, loginOf(name))),
    writeEntry: (id, fields) =>
      phone.run(saveEntry(change('trips', 'coast').record, change('journal', id, fields).record)),
    async writeEntryWithNewPhoto(id, photoId) {
      await phone.photoFiles.write(photoId, `data of ${photoId}`);
      await phone.writeEntry(id, { photoId });
    },

    setSession(user) {
      phone.session = user;
      phone.listeners.session?.(user);
    },
    setOnline(online) {
      phone.online = online;
      phone.listeners.online(online);
      return pass();
    },
    foreground() {
      phone.listeners.foreground();
      return pass();
    },

    /** The server gets these requests, but its replies wait until the function given back is called. */
    holdReplies(name) {
      let release;
      const released = new Promise((resolve) => (release = resolve));
      phone.trouble[name] = (call) => call().finally(() => released);
      return () => {
        delete phone.trouble[name];
        release();
        return pass();
      };
    },
  };
  return phone;
}

/** Gives each test a backend of its own and Jest's clock. A phone runs the real store on them. */
export function phoneWorld() {
  const world = {
    async newPhone({ user, ...settings } = {}) {
      const phone = createPhone(world.backend, settings);
      await phone.launch();
      if (user) await phone.signIn(user);
      return phone;
    },
    idsOf: (uid, kind) => world.backend.records.idsOf(uid, kind),
  };
  beforeEach(() => {
    jest.useFakeTimers({ now: START });
    world.backend = createBackend();
  });
  afterEach(() => jest.useRealTimers());
  return world;
}
