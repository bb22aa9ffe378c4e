// Amounts are whole numbers of hundredths, in every currency.
import {
  CURRENCIES,
  CURRENCY_SIGNS,
  LARGE_RATE_CURRENCIES,
  WHOLE_CURRENCIES,
} from '../constants/currencies.js';
import { LIMITS } from '../constants/records.js';

export const hasDecimals = (currency) => !WHOLE_CURRENCIES.includes(currency);

const formatters = new Map();

export function formatMoney(hundredths, currency) {
  if (!formatters.has(currency)) {
    const digits = hasDecimals(currency) ? 2 : 0;
    const options = {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    };
    formatters.set(currency, new Intl.NumberFormat('en-US', options));
  }
  return formatters.get(currency).format(hundredths / 100);
}

/** To the currency's smallest unit, halves up. Trimming to 15 digits first drops floating-point dust. */
export function roundMoney(hundredths, currency) {
  const unit = hasDecimals(currency) ? 1 : 100;
  return Math.round(Number((hundredths / unit).toPrecision(15))) * unit;
}

export const convert = (hundredths, rate, homeCurrency) => roundMoney(hundredths * rate, homeCurrency);

// Full-width and Arabic keypads have their own digits and separators.
const plainDigits = (text) =>
  text
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, (digit) => digit.charCodeAt(0) % 16)
    .replace(/٫/g, '.')
    .replace(/[٬'’\s]+/g, ' ')
    .trim();

const GROUPED = /^[1-9]\d{0,2}(?:([ .,])(?:\d{3}\1)*|,(?:\d\d,)+)\d{3}$/;

/** The ways to read digits with separators: none, one, or two for the likes of "1,200". */
function readings(text) {
  const found =
    /^\d+$/.test(text) || GROUPED.test(text) ? [{ whole: text.replace(/\D/g, ''), fraction: '' }] : [];
  const [, whole, mark, fraction] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  if (mark && /\d/.test(text) && (/^\d*$/.test(whole) || (GROUPED.test(whole) && !whole.includes(mark)))) {
    found.push({ whole: whole.replace(/\D/g, '') || '0', fraction });
  }
  return found;
}

const onlyDigits = (example) => `Use only digits, like ${example}.`;

function readNumber(text, example) {
  if (/^[-−–]/.test(text)) return { error: 'It must be more than zero.' };
  const found = readings(text);
  if (!found.length) return { error: onlyDigits(example) };
  return /[1-9]/.test(text) ? { found } : { error: 'It must be more than zero.' };
}

const SIGNED = /^([^\d.,−–-]*)(.*?)([^\d.,]*)$/;

const signsOf = (currency) => [currency, ...(CURRENCY_SIGNS[currency]?.toUpperCase().split(' ') ?? [])];

/** Reads an amount as people type it. Gives `{ hundredths }`, or `{ error }` naming the cause. */
export function parseAmount(text, currency) {
  // The dot in "Rs.50" belongs to the sign.
  const typed = plainDigits(text)
    .toUpperCase()
    .replace(/([A-Z/])\./, '$1');
  const [, before, digits, after] = SIGNED.exec(typed);
  if (!text.trim()) return { error: 'Enter an amount.' };
  const example = hasDecimals(currency) ? '12.50' : '1500';
  const stray = [before.trim(), after.trim()].find((sign) => sign && !signsOf(currency).includes(sign));
  if (stray) {
    const isCurrency = Object.keys(CURRENCIES).some((code) => signsOf(code).includes(stray));
    return {
      error: isCurrency ? `That says ${stray}, but the currency is ${currency}.` : onlyDigits(example),
    };
  }
  const { found, error } = readNumber(digits, example);
  if (error) return { error };
  const { whole, fraction } = found[0];
  if (found.length > 1 && hasDecimals(currency))
    return { error: `Use at most two decimals, or type ${whole}.` };
  if (fraction.length > 2) return { error: 'Use at most two decimals.' };
  if (Number(fraction) && !hasDecimals(currency)) return { error: `${currency} has no decimals.` };
  const hundredths = Number(whole + fraction.padEnd(2, '0'));
  return hundredths > LIMITS.hundredths ? { error: 'It must be under ten billion.' } : { hundredths };
}

/** Reads a rate between two currencies. Gives `{ rate }`, or `{ error }` naming the cause. */
export function parseRate(text, currencies) {
  const digits = plainDigits(text);
  if (!digits) return { error: 'Enter the rate that you got.' };
  const { found, error } = readNumber(digits, '1.17');
  if (error) return { error };
  const { whole, fraction } = found.at(-1);
  if (found.length > 1 && currencies.some((currency) => LARGE_RATE_CURRENCIES.includes(currency))) {
    return { error: `That reads two ways. Type ${found[0].whole} or ${whole}.${fraction}0.` };
  }
  const rate = Number(`${whole}.${fraction}`);
  return rate < 1e-9 || rate > 1e9 ? { error: 'That rate is out of range.' } : { rate };
}

/** Text that `parseAmount` reads back to the same amount. */
export const amountText = (hundredths, currency) => (hundredths / 100).toFixed(hasDecimals(currency) ? 2 : 0);

/** Text that `parseRate` reads back: never an exponent, nor three decimals that could be thousands. */
export const rateText = (rate) =>
  rate
    .toFixed(Math.max(1, 9 - Math.floor(Math.log10(rate))))
    .replace(/\.?0+$/, '')
    .replace(/^[1-9]\d{0,2}\.\d{3}$/, '$&0');

/** From the phone's locale, or from its country where the locale names no currency. */
export const guessCurrency = ({ currencyCode, regionCode }, cities) =>
  [currencyCode, cities.find((city) => city.countryCode === regionCode)?.currency].find(
    (code) => code in CURRENCIES,
  ) ?? 'USD';
