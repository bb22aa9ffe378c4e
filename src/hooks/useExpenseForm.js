import { useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { CURRENCIES } from '../constants/currencies.js';
import { selectCity } from '../store/catalogue.js';
import { put, selectRecord, selectRecords } from '../store/records.js';
import { saveInTrip, selectToday, selectTripFor } from '../store/trips.js';
import { deleteWithUndo } from '../store/undo.js';
import { latestOf } from '../utils/budget.js';
import { expenseFigures, expenseSchema, rateFields } from '../utils/forms.js';
import { amountText } from '../utils/money.js';
import { useOpening } from './useOpening.js';
import { useRecordForm } from './useRecordForm.js';

/** A new expense opens on the city's currency and on the last rate and category, so a repeat needs only its amount. */
export function useExpenseForm(expenseId) {
  const dispatch = useDispatch();
  const { trip, isNewTrip, stored, defaultValues, lastRate, likelyCurrencies } = useOpening(
    (state, newId) => {
      const expense = selectRecord(state, 'expenses', expenseId);
      const home = selectTripFor(state, expense?.tripId, newId);
      const all = Object.values(selectRecords('expenses')(state));
      const homeCurrency = expense?.homeCurrency ?? home.trip.currency;
      const rateFor = (code) =>
        rateFields(
          latestOf(all.filter((one) => one.currency === code && one.homeCurrency === homeCurrency))?.rate,
        );
      const currency = [selectCity(state)?.currency, homeCurrency].find((code) => code in CURRENCIES);
      return {
        ...home,
        stored: expense,
        lastRate: rateFor,
        likelyCurrencies: [currency, homeCurrency, ...all.map((one) => one.currency)],
        defaultValues: expense
          ? { ...expense, amount: amountText(expense.amount, expense.currency), ...rateFields(expense.rate) }
          : {
              id: newId(),
              amount: '',
              currency,
              homeCurrency,
              ...rateFor(currency),
              category: latestOf(all)?.category ?? 'food',
              note: '',
              date: selectToday(state),
            },
      };
    },
  );

  const editor = useRecordForm({
    schema: expenseSchema,
    defaultValues,
    save(values) {
      const { inverted, ...fields } = values;
      return dispatch(
        saveInTrip(trip, [
          put('expenses', { createdAt: Date.now(), ...fields, ...expenseFigures(values), tripId: trip.id }),
        ]),
      );
    },
    remove: () => dispatch(deleteWithUndo('expenses', expenseId, 'Expense deleted.')),
  });
  const values = useWatch({ control: editor.form.control });

  return {
    editor,
    values,
    trip,
    isNewTrip,
    likelyCurrencies,
    isStored: Boolean(stored),
    figures: expenseFigures(values),
    setCurrency: (currency) =>
      currency !== values.currency && editor.change({ currency, ...lastRate(currency) }),
  };
}
