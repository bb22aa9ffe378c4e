// How the stand-ins behave. The dev panel and the browser tests both set these.
import { DEV_PORTS } from './ports.js';

export const SWITCHES_KEY = 'dev/switches';
export const SWITCHES_EVENT = 'dev-switches';

const DEFAULTS = { ports: DEV_PORTS, network: 'online', location: 'browser', storeAccount: 'this-browser' };

export const switches = () => ({ ...DEFAULTS, ...JSON.parse(localStorage.getItem(SWITCHES_KEY)) });

export function setSwitch(name, value) {
  localStorage.setItem(SWITCHES_KEY, JSON.stringify({ ...switches(), [name]: value }));
  window.dispatchEvent(new Event(SWITCHES_EVENT));
}
