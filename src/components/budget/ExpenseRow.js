import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { EXPENSE_CATEGORIES } from '../../constants/options.js';
import { formatMoney } from '../../utils/money.js';
import { dotted } from '../../utils/text.js';
import { AppText } from '../AppText.js';
import { Row } from '../Rows.js';
import { Tile } from '../Tile.js';

export const ExpenseRow = memo(function ExpenseRow({ expense, onOpen }) {
  const { label, icon, hue } = EXPENSE_CATEGORIES[expense.category];
  const home = formatMoney(expense.homeAmount, expense.homeCurrency);
  const paid = expense.currency !== expense.homeCurrency && formatMoney(expense.amount, expense.currency);
  return (
    <Row
      lines={2}
      lead={<Tile icon={icon} hue={hue} size={38} />}
      title={expense.note || label}
      detail={expense.note && label}
      spoken={dotted(home, paid)}
      onPress={() => onOpen(expense.id)}
    >
      <View style={styles.amounts}>
        <AppText variant="title">{home}</AppText>
        {paid && (
          <AppText variant="caption" tone="muted">
            {paid}
          </AppText>
        )}
      </View>
    </Row>
  );
});

const styles = StyleSheet.create({ amounts: { maxWidth: '50%', alignItems: 'flex-end' } });
