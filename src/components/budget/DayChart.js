import { useState } from 'react';
import { View } from 'react-native';
import { SPACE } from '../../constants/scales.js';
import { themed, usePalette } from '../../hooks/theme.js';
import { chartPage, dayStanding } from '../../utils/budget.js';
import { dateText } from '../../utils/dates.js';
import { formatMoney } from '../../utils/money.js';
import { dotted } from '../../utils/text.js';
import { AppText } from '../AppText.js';
import { IconButton } from '../Button.js';
import { Card } from '../Card.js';
import { Inline, Stack } from '../Layout.js';
import { STANDINGS } from './standings.js';

const HEIGHT = 84;
const DAYS_A_PAGE = 14;

/** A bar a day, a fortnight at a time, with the limit drawn across. */
export function DayChart({ trip: { dailyLimit, currency }, budget, today }) {
  const styles = useStyles();
  const palette = usePalette();
  const [page, setPage] = useState(0);
  const { days, hasEarlier, hasLater } = chartPage(budget, page, DAYS_A_PAGE);
  const tallest = Math.max(1, (dailyLimit ?? 0) * 1.15, ...days.map(({ spent }) => spent));
  const range = [days[0], days.at(-1)].map(({ date }) => dateText(date, 'd MMM')).join(' – ');

  function renderDay({ date, spent }) {
    const standing = STANDINGS[dayStanding(spent, dailyLimit)];
    const bar = {
      height: Math.max(2, (spent / tallest) * HEIGHT),
      backgroundColor: palette[spent ? (standing?.fill ?? 'accent') : 'border'],
    };
    return (
      <View
        key={date}
        accessible
        role="img"
        aria-label={dotted(dateText(date, 'd MMMM'), formatMoney(spent, currency), standing?.label)}
        style={styles.day}
      >
        <View style={[styles.bar, bar]} />
        <AppText
          variant="caption"
          tone={date === today ? 'text' : 'muted'}
          allowFontScaling={false}
          style={styles.number}
        >
          {Number(date.slice(8))}
        </AppText>
      </View>
    );
  }

  return (
    <Card listed>
      <Inline gap="none">
        <Stack gap="none" fill>
          <AppText variant="title">By day</AppText>
          <AppText variant="meta" tone="muted">
            {dotted(range, dailyLimit && `limit ${formatMoney(dailyLimit, currency)}`)}
          </AppText>
        </Stack>
        {(hasEarlier || hasLater) && (
          <>
            <IconButton
              icon="chevron-left"
              label="Earlier days"
              disabled={!hasEarlier}
              onPress={() => setPage(page + 1)}
            />
            <IconButton
              icon="chevron-right"
              label="Later days"
              disabled={!hasLater}
              onPress={() => setPage(page - 1)}
            />
          </>
        )}
      </Inline>
      <View style={styles.chart}>
        {days.map(renderDay)}
        {dailyLimit && <View style={[styles.limit, { top: HEIGHT * (1 - dailyLimit / tallest) }]} />}
      </View>
    </Card>
  );
}

const useStyles = themed((palette) => ({
  chart: { height: HEIGHT + 20, flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: SPACE.xs },
  bar: { width: '66%', maxWidth: 26, borderTopLeftRadius: 4, borderTopRightRadius: 4 },
  number: { fontSize: 11 },
  limit: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: palette.muted },
}));
