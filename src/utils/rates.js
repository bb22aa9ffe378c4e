// A form's rate is the text `rate` between its `currency` and `homeCurrency`, `inverted` or not.
import { convert, parseAmount, parseRate, rateText } from './money.js';

/** Home currency for one unit of `currency`. Gives `{ rate }` or `{ error }`. */
export function enteredRate({ currency, homeCurrency, rate, inverted }) {
  if (currency === homeCurrency) return { rate: 1 };
  const parsed = parseRate(rate, [currency, homeCurrency]);
  return inverted && parsed.rate ? { rate: 1 / parsed.rate } : parsed;
}

/** A stored rate as form fields, the way round that takes fewer digits, as it was most likely typed. */
export function rateFields(rate) {
  if (!rate) return { rate: '', inverted: false };
  const digits = (value) => rateText(value).replace(/^[0.]+|\.|0+$/g, '').length;
  const inverted = (digits(1 / rate) - digits(rate) || rate - 1) < 0;
  return { rate: rateText(inverted ? 1 / rate : rate), inverted };
}

/** The figures of an expense form, or null while the amount or rate can't be read. */
export function expenseFigures(values) {
  const { hundredths: amount } = parseAmount(values.amount, values.currency);
  const { rate } = enteredRate(values);
  return amount && rate ? { amount, rate, homeAmount: convert(amount, rate, values.homeCurrency) } : null;
}
