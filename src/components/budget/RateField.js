import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { parseRate, rateText } from '../../utils/money.js';
import { TextField } from '../forms/TextField.js';

/** A rate between a form's `currency` and `homeCurrency`, which can be typed either way round. */
export function RateField({ editor, hint, ...props }) {
  const { control } = editor.form;
  const { currency, homeCurrency, rate, inverted } = useWatch({ control });
  const [typedFor, setTypedFor] = useState(null);
  const isTyped = typedFor === currency + homeCurrency;
  const pair = inverted ? [homeCurrency, currency] : [currency, homeCurrency];

  function turnRound() {
    // A number just typed was meant the other way round. One that the app filled in keeps its meaning.
    const filled = !isTyped && parseRate(rate, pair).rate;
    editor.change({
      inverted: !inverted,
      rate: filled ? rateText(Number((1 / filled).toPrecision(filled < 1 ? 7 : 10))) : rate,
    });
  }

  return (
    <TextField
      control={control}
      name="rate"
      label={`Rate: 1 ${pair[0]} in ${pair[1]}`}
      inputMode="decimal"
      hint={hint}
      onChange={() => setTypedFor(currency + homeCurrency)}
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
