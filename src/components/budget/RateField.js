import { useWatch } from 'react-hook-form';
import { parseRate, rateText } from '../../utils/money.js';
import { TextField } from '../forms/TextField.js';

/** A rate between a form's `currency` and `homeCurrency`, which can be typed either way round. */
export function RateField({ editor, hint, ...props }) {
  const { control } = editor.form;
  const { currency, homeCurrency, rate, inverted } = useWatch({ control });
  const pair = inverted ? [homeCurrency, currency] : [currency, homeCurrency];

  function turnRound() {
    const typed = parseRate(rate, pair).rate;
    editor.change({
      inverted: !inverted,
      rate: typed ? rateText(Number((1 / typed).toPrecision(typed < 1 ? 7 : 10))) : rate,
    });
  }

  return (
    <TextField
      control={control}
      name="rate"
      label={`Rate: 1 ${pair[0]} in ${pair[1]}`}
      inputMode="decimal"
      hint={hint}
      button={{
        icon: 'swap-horizontal',
        tone: 'accent',
        label: 'Enter it the other way round',
        onPress: turnRound,
      }}
      {...props}
    />
  );
}
