import { View } from 'react-native';
import { EXPENSE_CATEGORIES } from '../../constants/options.js';
import { RADIUS } from '../../constants/scales.js';
import { themed, usePalette } from '../../hooks/theme.js';
import { formatMoney } from '../../utils/money.js';
import { AppText } from '../AppText.js';
import { Card } from '../Card.js';
import { Icon } from '../Icon.js';
import { Inline } from '../Layout.js';

export function CategorySplit({ budget: { byCategory, total }, currency }) {
  const styles = useStyles();
  const palette = usePalette();
  const parts = byCategory.map(([id, spent]) => ({
    ...EXPENSE_CATEGORIES[id],
    spent,
    share: total && (100 * spent) / total,
  }));
  return (
    <Card listed>
      <AppText variant="title">By category</AppText>
      <Inline gap="xxs" stretch style={styles.bar}>
        {parts.map(({ label, hue, share }) => (
          <View key={label} style={{ flexGrow: share, backgroundColor: palette[hue] }} />
        ))}
      </Inline>
      {parts.map(({ label, icon, hue, spent, share }) => (
        <Inline key={label} accessible>
          <Icon name={icon} size={17} tone={hue} />
          <AppText variant="meta" tone="soft" fill>{`${label} · ${Math.round(share)}%`}</AppText>
          <AppText variant="label">{formatMoney(spent, currency)}</AppText>
        </Inline>
      ))}
    </Card>
  );
}

const useStyles = themed(() => ({ bar: { height: 10, overflow: 'hidden', borderRadius: RADIUS.pill } }));
