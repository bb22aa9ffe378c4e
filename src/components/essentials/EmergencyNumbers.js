import { StyleSheet } from 'react-native';
import { EMERGENCY_SERVICES } from '../../constants/catalogue.js';
import { SPACE } from '../../constants/scales.js';
import { groupBy } from '../../utils/collections.js';
import { AppText } from '../AppText.js';
import { Card } from '../Card.js';
import { Icon } from '../Icon.js';
import { Inline } from '../Layout.js';
import { Tile } from '../Tile.js';

const ORDER = Object.keys(EMERGENCY_SERVICES);

/** One card a number, naming every service that answers it. */
export function EmergencyNumbers({ numbers, onCall }) {
  const sorted = [...numbers].sort((a, b) => ORDER.indexOf(a.service) - ORDER.indexOf(b.service));
  return (
    <Inline wrap stretch>
      {[...groupBy(sorted, ({ number }) => number)].map(([number, entries], at) => {
        const services = entries.map(({ service }) => EMERGENCY_SERVICES[service]);
        const label = services.map((service) => service.label).join(' · ');
        const isLong = number.length > 4;
        return (
          <Card
            key={number}
            label={`${label}: call ${number}`}
            onPress={() => onCall(number)}
            style={[styles.card, (at === 0 || isLong) && styles.wide]}
          >
            <Inline gap="xs">
              <Icon name={services[0].icon} size={17} tone="danger" />
              <AppText variant="label" tone="soft" fill>
                {label}
              </AppText>
            </Inline>
            <Inline gap="none" wrap style={styles.line}>
              <AppText variant={isLong ? 'question' : 'display'}>{number}</AppText>
              <Tile icon="phone" hue="danger" size={36} />
            </Inline>
          </Card>
        );
      })}
    </Inline>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: '45%', gap: SPACE.xs, padding: SPACE.md },
  wide: { flexBasis: '100%' },
  line: { justifyContent: 'space-between' },
});
