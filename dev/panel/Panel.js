import { useState, useSyncExternalStore } from 'react';
import { LOGINS, PASSWORD } from '../logins.js';
import { returnToApp } from '../standIns/links.js';
import { callStore } from '../standIns/storefront.js';
import { setSwitch, switches, SWITCHES_EVENT } from '../switches.js';

const NETWORKS = {
  online: 'Online',
  airplane: 'Airplane mode',
  down: 'Server unreachable',
  silent: 'Server never answers',
};
const LOCATIONS = {
  browser: 'Ask this browser',
  city: 'In the open city',
  far: 'Far away',
  none: 'No fix',
  denied: 'Denied',
};

const STORE_EVENTS = {
  'Let plans lapse now': ['lapse'],
  'Let plans lapse in 20 s': ['lapse', { inSeconds: 20 }],
  'Renew plans': ['renew'],
  'Approve pending purchases': ['settle'],
  'Take the store down': ['outage', { on: true }],
  'Bring the store back': ['outage', { on: false }],
};

function watchSwitches(listener) {
  window.addEventListener(SWITCHES_EVENT, listener);
  return () => window.removeEventListener(SWITCHES_EVENT, listener);
}

function Switch({ label, name, options }) {
  const value = useSyncExternalStore(watchSwitches, () => switches()[name]);

  function change({ target }) {
    setSwitch(name, target.value);
    returnToApp();
  }

  return (
    <label>
      {label}
      <select value={value} onChange={change}>
        {Object.entries(options).map(([key, text]) => (
          <option key={key} value={key}>
            {text}
          </option>
        ))}
      </select>
    </label>
  );
}

export function Panel() {
  const [report, setReport] = useState('');

  async function tellStore(action, data) {
    setReport('Working…');
    try {
      await callStore(action, data);
      returnToApp();
      setReport('Done.');
    } catch (error) {
      setReport(error.message);
    }
  }

  return (
    <aside className="panel" aria-label="Stand-ins">
      <h2>This phone</h2>
      <Switch label="Network" name="network" options={NETWORKS} />
      <Switch label="Position" name="location" options={LOCATIONS} />
      <button onClick={() => window.location.reload()}>Relaunch</button>
      <h2>Stand-in store</h2>
      {Object.entries(STORE_EVENTS).map(([label, event]) => (
        <button key={label} onClick={() => tellStore(...event)}>
          {label}
        </button>
      ))}
      <p>{report}</p>
      <h2>Test logins</h2>
      <p>
        {LOGINS.map(({ email }) => (
          <span key={email}>
            {email}
            <br />
          </span>
        ))}
      </p>
      <p>All use the password {PASSWORD}</p>
    </aside>
  );
}
