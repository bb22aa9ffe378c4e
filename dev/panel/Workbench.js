import { useEffect, useState } from 'react';
import { onSystemSheet } from '../standIns/systemSheet.js';
import { Panel } from './Panel.js';
import './workbench.css';

function SystemSheet() {
  const [sheet, setSheet] = useState(null);
  useEffect(() => onSystemSheet(setSheet), []);
  if (!sheet) return null;

  function answer(key) {
    setSheet(null);
    sheet.resolve(key);
  }

  return (
    <div className="system-scrim">
      <div className="system-sheet" role="dialog" aria-label={sheet.title}>
        <h2>{sheet.title}</h2>
        <p>{sheet.text}</p>
        {Object.entries(sheet.buttons).map(([key, label]) => (
          <button key={key} onClick={() => answer(key)}>
            {label}
          </button>
        ))}
      </div>
    </div>
  );
}

/** In a wide window, puts the app in a phone-sized frame beside the panel. In a narrow one, only the app shows. */
export const Workbench = ({ children }) => (
  <div className="workbench">
    <main className="phone">
      {children}
      <SystemSheet />
    </main>
    <Panel />
  </div>
);
