import * as fc from 'fast-check';
import { enteredRate, expenseFigures, rateFields } from '../../src/utils/rates.js';
import {
  amountText,
  convert,
  formatMoney,
  guessCurrency,
  parseAmount,
  parseRate,
} from '../../src/utils/money.js';

test.each([
  ['8,40', 'EUR', 840],
  [' 8.4 ', 'EUR', 840],
  ['€8.40', 'EUR', 840],
  ['8,40 €', 'EUR', 840],
  ['8.40 eur', 'EUR', 840],
  ['.5', 'EUR', 50],
  ['12.', 'EUR', 1200],
  ['1,234.50', 'EUR', 123450],
  ['1.234,50', 'EUR', 123450],
  ['1 234,50', 'EUR', 123450],
  ['1\u202f234,50', 'EUR', 123450],
  ["1'234.50", 'CHF', 123450],
  ['1 200', 'EUR', 120000],
  ['1,200,000', 'EUR', 120000000],
  ['1,23,456.50', 'INR', 12345650],
  ['350.000', 'VND', 35000000],
  ['350.000đ', 'VND', 35000000],
  ['¥1,480', 'JPY', 148000],
  ['１４８０円', 'JPY', 148000],
  ['1480.00', 'JPY', 148000],
  ['١٢٫٥', 'EGP', 1250],
  ['R$ 20', 'BRL', 2000],
  ['฿120', 'THB', 12000],
  ['25 zł', 'PLN', 2500],
  ['Rs.50', 'INR', 5000],
  ['RM 12', 'MYR', 1200],
  ['Rp 50.000', 'IDR', 5000000],
])('"%s" in %s is %i hundredths', (text, currency, hundredths) => {
  expect(parseAmount(text, currency)).toEqual({ hundredths });
});

test.each([
  ['25.505', 'EUR', /at most two decimals/],
  ['1,200', 'EUR', /at most two decimals, or type 1200/],
  ['0.125', 'EUR', /at most two decimals/],
  ['0', 'EUR', /more than zero/],
  ['0,00', 'EUR', /more than zero/],
  ['-5', 'EUR', /more than zero/],
  ['', 'EUR', /Enter an amount/],
  ['1e3', 'EUR', /only digits/],
  ['12abc', 'EUR', /only digits/],
  ['50k', 'VND', /only digits/],
  ['1.2.3', 'EUR', /only digits/],
  ['12 50', 'EUR', /only digits/],
  ['.', 'EUR', /only digits/],
  ['14.5', 'JPY', /JPY has no decimals/],
  ['$8', 'EUR', /says \$, but the currency is EUR/],
  ['8 usd', 'EUR', /says USD/],
  ['10000000000', 'EUR', /under ten billion/],
])('"%s" in %s is refused: %s', (text, currency, cause) => {
  expect(parseAmount(text, currency)).toEqual({ error: expect.stringMatching(cause) });
});

test('an amount reads back from how it is shown and how it is edited', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 1e9 }),
      fc.constantFrom(['EUR', 1], ['THB', 1], ['MXN', 1], ['JPY', 100], ['VND', 100]),
      (units, [currency, step]) => {
        const hundredths = units * step;
        for (const write of [formatMoney, amountText])
          expect(parseAmount(write(hundredths, currency), currency)).toEqual({ hundredths });
      },
    ),
    { seed: 8, numRuns: 300 },
  );
});

test.each([
  ['1480', 'JPY', '0.0052', false, '¥1,480', '£7.70'],
  ['350000', 'VND', '0,000029', false, '₫350,000', '£10.15'],
  ['1900', 'JPY', '190', true, '¥1,900', '£10.00'],
  ['5', 'GBP', '', false, '£5.00', '£5.00'],
])('%s %s at %s (inverted: %s) is %s and %s', (amount, currency, rate, inverted, paid, home) => {
  const figures = expenseFigures({ amount, currency, rate, inverted, homeCurrency: 'GBP' });
  expect([formatMoney(figures.amount, currency), formatMoney(figures.homeAmount, 'GBP')]).toEqual([
    paid,
    home,
  ]);
});

test('a half rounds up, to the home currency’s smallest unit', () => {
  expect(convert(100, 1.005, 'USD')).toBe(101);
  expect(convert(150, 191, 'JPY')).toBe(28700);
});

test('a rate that could be thousands is refused only where thousands are plausible', () => {
  expect(parseRate('1,085', ['EUR', 'USD'])).toEqual({ rate: 1.085 });
  expect(parseRate('25.000', ['USD', 'VND']).error).toBe('That reads two ways. Type 25000 or 25.0000.');
  expect(parseRate('', ['EUR', 'USD']).error).toMatch(/Enter the rate/);
});

test.each([
  ['0.0052', false],
  ['191.5', true],
  ['200', true],
  ['1.1650', false],
  ['0.000029', false],
  ['34250', true],
])('the rate %s (inverted: %s) comes back as it was typed', (rate, inverted) => {
  expect(rateFields(enteredRate({ currency: 'JPY', homeCurrency: 'GBP', rate, inverted }).rate)).toEqual({
    rate,
    inverted,
  });
});

test('the home currency is guessed from the locale, then its country', () => {
  const cities = [{ countryCode: 'JP', currency: 'JPY' }];
  const locales = [{ currencyCode: 'CHF', regionCode: 'JP' }, { currencyCode: null, regionCode: 'JP' }, {}];
  expect(locales.map((locale) => guessCurrency(locale, cities))).toEqual(['CHF', 'JPY', 'USD']);
});
