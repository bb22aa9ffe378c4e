import Papa from 'papaparse';
import { EXPENSE_CATEGORIES } from '../constants/options.js';
import { dateText } from './dates.js';
import { amountText, rateText } from './money.js';
import { dotted } from './text.js';
import { describeTripDates } from './trips.js';

// Short enough in any script for a file system that counts bytes.
const fileName = (trip, ending) =>
  [...trip.name.replace(/[\s\\/:*?"<>|,.%#^`{}[\]]+/g, '-')].slice(0, 50).join('').replace(/^-|-$/g, '') +
  ending;

/** `expenses` come newest first, and are written oldest first. */
export function expensesFile(trip, expenses) {
  const fields = ['Date', 'Category', 'Note', 'Amount', 'Currency', 'Rate', 'Home amount', 'Home currency'];
  const data = [...expenses]
    .reverse()
    .map((expense) => [
      expense.date,
      EXPENSE_CATEGORIES[expense.category].label,
      expense.note,
      amountText(expense.amount, expense.currency),
      expense.currency,
      rateText(expense.rate),
      amountText(expense.homeAmount, expense.homeCurrency),
      expense.homeCurrency,
    ]);
  // Excel needs the byte-order mark to read UTF-8. The library's own pattern misses a note of two lines.
  const text = `\uFEFF${Papa.unparse({ fields, data }, { escapeFormulae: /^[=+\-@\t\r]/ })}`;
  return { name: fileName(trip, '-expenses.csv'), mimeType: 'text/csv', text };
}

export function journalFile(trip, entries) {
  const blocks = [...entries]
    .reverse()
    .map(
      (entry) =>
        `${dotted(dateText(entry.date, 'EEEE d MMMM yyyy'), entry.cityName, entry.placeName)}\n${entry.text}`,
    );
  const text = `${[`${trip.name}\n${describeTripDates(trip)}`, ...blocks].join('\n\n')}\n`;
  return { name: fileName(trip, '-journal.txt'), mimeType: 'text/plain', text };
}
