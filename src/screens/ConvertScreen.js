import { useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { AppText } from '../components/AppText.js';
import { RateField } from '../components/budget/RateField.js';
import { FormPage } from '../components/forms/FormPage.js';
import { useRecordForm } from '../hooks/useRecordForm.js';
import { convertTripAt } from '../store/budget.js';
import { rateSchema } from '../utils/forms.js';
import { convert, formatMoney, hasDecimals } from '../utils/money.js';
import { enteredRate } from '../utils/rates.js';

export function ConvertScreen({ route }) {
  const { tripId, from, to } = route.params;
  const dispatch = useDispatch();
  const editor = useRecordForm({
    schema: rateSchema,
    defaultValues: { currency: from, homeCurrency: to, rate: '', inverted: false },
    save: (values) => dispatch(convertTripAt(tripId, { from, to, rate: enteredRate(values).rate })),
  });
  const { rate } = enteredRate(useWatch({ control: editor.form.control }));
  const sample = hasDecimals(from) ? 100_00 : 10_000_00;

  return (
    <FormPage title={`Convert to ${to}`} editor={editor} submitLabel="Convert trip">
      <AppText tone="soft">
        {`This trip’s ${from} totals and limit become ${to} at the rate that you enter. What you paid, in the currency that you paid it in, stays as it is.`}
      </AppText>
      <RateField
        autoFocus
        editor={editor}
        hint={rate && `${formatMoney(sample, from)} becomes ${formatMoney(convert(sample, rate, to), to)}`}
      />
    </FormPage>
  );
}
