import { StyleSheet } from 'react-native';
import { dayStanding } from '../../utils/budget.js';
import { formatMoney } from '../../utils/money.js';
import { coversDate } from '../../utils/trips.js';
import { AppText } from '../AppText.js';
import { Button } from '../Button.js';
import { Card, Cell } from '../Card.js';
import { Inline } from '../Layout.js';
import { Meter } from '../Meter.js';
import { StandingBadge, STANDINGS } from './standings.js';

const Figure = ({ label, text }) => (
  <Cell accessible role="group" aria-label={`${label}: ${text}`} style={styles.figure}>
    <AppText variant="caption" tone="muted">
      {label}
    </AppText>
    <AppText variant="title">{text}</AppText>
  </Cell>
);

export function BudgetSummary({ trip, budget, today, onSetLimit }) {
  const { dailyLimit, currency } = trip;
  const money = (hundredths) => formatMoney(hundredths, currency);
  const spent = budget.byDay.get(today) ?? 0;
  const standing = dayStanding(spent, dailyLimit);
  const totals = (
    <>
      <Figure label="Trip total" text={money(budget.total)} />
      <Figure
        label="Daily average"
        text={today < trip.startDate ? 'Not started' : money(budget.dailyAverage)}
      />
    </>
  );

  if (!coversDate(trip, today)) {
    return (
      <Card listed testID="budget-summary">
        <AppText variant="label" tone="muted">
          {today < trip.startDate ? 'This trip is still to come' : 'This trip is over'}
        </AppText>
        <Inline wrap stretch>
          {totals}
        </Inline>
      </Card>
    );
  }
  return (
    <Card listed testID="budget-summary">
      <Inline wrap style={styles.apart}>
        <AppText variant="label" tone="muted">
          Spent today
        </AppText>
        <StandingBadge standing={standing} />
      </Inline>
      <Inline wrap style={standing ? styles.spent : styles.apart}>
        <AppText variant="display" style={styles.shrink}>
          {money(spent)}
        </AppText>
        {standing ? (
          <AppText tone="muted">{`of ${money(dailyLimit)}`}</AppText>
        ) : (
          <Button kind="quiet" label="Set a daily limit" onPress={onSetLimit} />
        )}
      </Inline>
      {standing && <Meter thick share={spent / dailyLimit} tone={STANDINGS[standing].fill} />}
      <Inline wrap stretch>
        {standing && (
          <Figure
            label={standing === 'over' ? 'Over by' : 'Left today'}
            text={money(Math.abs(dailyLimit - spent))}
          />
        )}
        {totals}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  apart: { justifyContent: 'space-between' },
  spent: { alignItems: 'baseline', rowGap: 0 },
  shrink: { flexShrink: 1 },
  figure: { flexBasis: 'auto' },
});
