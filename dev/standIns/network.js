import { HOST } from '../ports.js';
import { switches, SWITCHES_EVENT } from '../switches.js';

const EVENTS = ['online', 'offline', SWITCHES_EVENT];

export const connectivity = {
  watch(listener) {
    const report = () => listener(navigator.onLine && switches().network !== 'airplane');
    EVENTS.forEach((name) => window.addEventListener(name, report));
    report();
    return () => EVENTS.forEach((name) => window.removeEventListener(name, report));
  },
};

/** Cuts off the emulators but not the page itself, so that a reload plays a relaunch with no signal. */
export function obeyNetworkSwitch() {
  const send = window.fetch.bind(window);
  window.fetch = (resource, options) => {
    const { network } = switches();
    if (network === 'online' || !String(resource).includes(HOST)) return send(resource, options);
    return network === 'silent' ? new Promise(() => {}) : Promise.reject(new TypeError('Failed to fetch'));
  };
}
