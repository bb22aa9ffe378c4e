import { CURRENCIES } from '../../constants/currencies.js';
import { PickSheet } from './PickSheet.js';

/** The `likely` currencies come first. */
export function CurrencySheet({ title, value, likely = [], ...props }) {
  const codes = new Set([value, ...likely, ...Object.keys(CURRENCIES)].filter((code) => code in CURRENCIES));
  const options = [...codes].map((code) => ({ key: code, title: code, detail: CURRENCIES[code] }));
  return <PickSheet title={title} options={options} pickedKeys={[value]} {...props} />;
}
