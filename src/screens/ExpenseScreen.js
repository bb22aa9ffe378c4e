import { StyleSheet, View } from 'react-native';
import { RateField } from '../components/budget/RateField.js';
import { Choice } from '../components/Choice.js';
import { DateField } from '../components/forms/DateField.js';
import { FormPage } from '../components/forms/FormPage.js';
import { Labelled } from '../components/forms/Labelled.js';
import { PickField } from '../components/forms/PickField.js';
import { TextField } from '../components/forms/TextField.js';
import { TripField } from '../components/forms/TripField.js';
import { Inline } from '../components/Layout.js';
import { CurrencySheet } from '../components/overlays/CurrencySheet.js';
import { EXPENSE_CATEGORIES } from '../constants/options.js';
import { useExpenseForm } from '../hooks/useExpenseForm.js';
import { formatMoney, hasDecimals } from '../utils/money.js';

export function ExpenseScreen({ route }) {
  const { editor, values, figures, trips, setTrip, isStored, likelyCurrencies, setCurrency } = useExpenseForm(
    route.params?.expenseId,
  );
  const { control } = editor.form;
  const { currency, homeCurrency, category } = values;
  const isForeign = currency !== homeCurrency;

  return (
    <FormPage
      title={isStored ? 'Edit expense' : 'New expense'}
      editor={editor}
      submitLabel="Save expense"
      deletion={isStored && { label: 'Delete expense' }}
    >
      <Inline stretch>
        <TextField
          fill
          figure
          control={control}
          name="amount"
          label="Amount"
          autoFocus={!isStored}
          inputMode={hasDecimals(currency) ? 'decimal' : 'numeric'}
          hint={
            isForeign &&
            figures &&
            `${formatMoney(figures.amount, currency)} is ${formatMoney(figures.homeAmount, homeCurrency)}`
          }
          onSubmitEditing={editor.submit}
        />
        <View style={styles.currency}>
          <PickField
            label="Currency"
            text={currency}
            picker={(close) => (
              <CurrencySheet
                title="Currency"
                value={currency}
                likely={likelyCurrencies}
                onPick={setCurrency}
                onClose={close}
              />
            )}
          />
        </View>
      </Inline>
      {isForeign && (
        <RateField editor={editor} hint="From your card or the exchange desk. It’s kept for next time." />
      )}
      <Labelled label="Category">
        <Inline wrap role="radiogroup" aria-label="Category">
          {Object.entries(EXPENSE_CATEGORIES).map(([id, look]) => (
            <Choice
              key={id}
              role="radio"
              {...look}
              on={category === id}
              onPress={() => editor.change({ category: id })}
            />
          ))}
        </Inline>
      </Labelled>
      <TextField control={control} name="note" label="Note" placeholder="Optional" />
      <DateField control={control} name="date" label="Date" />
      <TripField control={control} trips={trips} onPick={setTrip} />
    </FormPage>
  );
}

const styles = StyleSheet.create({ currency: { width: '36%' } });
