// The sheets and dialogs that a phone's system would show over the app.
let show;

export function onSystemSheet(listener) {
  show = listener;
}

/** Resolves to the key of the button pressed, out of `{ key: label }`. */
export const askSystem = (title, text, buttons = { ok: 'OK' }) =>
  new Promise((resolve) => show({ title, text, buttons, resolve }));
