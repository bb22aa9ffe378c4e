import { useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { CURRENCIES } from '../constants/currencies.js';
import { selectCity } from '../store/catalogue.js';
import { put, selectRecord, selectRecords } from '../store/records.js';
import { selectToday } from '../store/session.js';
import { saveInTrip, selectChosenTripId, selectTripChoices } from '../store/trips.js';
import { deleteWithUndo } from '../store/undo.js';
import { latestOf } from '../utils/budget.js';
import { expenseSchema } from '../utils/forms.js';
import { amountText } from '../utils/money.js';
import { expenseFigures, rateFields } from '../utils/rates.js';
import { useOpening } from './useOpening.js';
import { useRecordForm } from './useRecordForm.js';

/** A pair of currencies as form fields, with the last rate entered between them. */
const pairFields = (expenses, currency, homeCurrency) => ({
  currency,
  homeCurrency,
  ...rateFields(
    latestOf(expenses.filter((one) => one.currency === currency && one.homeCurrency === homeCurrency))?.rate,
  ),
});

// A new expense opens on the city's currency and on the last rate and category, so a repeat needs only its amount.
function readOpening(state, newId, expenseId) {
  const stored = selectRecord(state, 'expenses', expenseId);
  const { trips, trip } = selectTripChoices(state, stored?.tripId ?? selectChosenTripId(state), newId());
  const earlier = Object.values(selectRecords('expenses')(state));
  const currency = [selectCity(state)?.currency, trip.currency].find((code) => code in CURRENCIES);
  const defaultValues = stored
    ? { ...stored, amount: amountText(stored.amount, stored.currency), ...rateFields(stored.rate) }
    : {
        id: newId(),
        tripId: trip.id,
        amount: '',
        ...pairFields(earlier, currency, trip.currency),
        category: latestOf(earlier)?.category ?? 'food',
        note: '',
        date: selectToday(state),
      };
  return {
    trips,
    earlier,
    defaultValues,
    isStored: Boolean(stored),
    likelyCurrencies: [currency, trip.currency, ...earlier.map((one) => one.currency)],
  };
}

export function useExpenseForm(expenseId) {
  const dispatch = useDispatch();
  const { earlier, defaultValues, ...opening } = useOpening((state, newId) =>
    readOpening(state, newId, expenseId),
  );
  const tripOf = (tripId) => opening.trips.find(({ id }) => id === tripId);

  const editor = useRecordForm({
    schema: expenseSchema,
    defaultValues,
    save(values) {
      const { inverted, ...fields } = values;
      return dispatch(
        saveInTrip(tripOf(values.tripId), [
          put('expenses', { createdAt: Date.now(), ...fields, ...expenseFigures(values) }),
        ]),
      );
    },
    remove: () => dispatch(deleteWithUndo('expenses', expenseId, 'Expense deleted.')),
  });
  const values = useWatch({ control: editor.form.control });

  function setPair(currency, homeCurrency) {
    if (currency !== values.currency || homeCurrency !== values.homeCurrency)
      editor.change(pairFields(earlier, currency, homeCurrency));
  }

  return {
    ...opening,
    editor,
    values,
    figures: expenseFigures(values),
    setCurrency: (currency) => setPair(currency, values.homeCurrency),
    setTrip(tripId) {
      editor.change({ tripId });
      setPair(values.currency, tripOf(tripId).currency);
    },
  };
}
