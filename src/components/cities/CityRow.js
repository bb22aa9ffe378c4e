import { memo } from 'react';
import { View } from 'react-native';
import { tint } from '../../constants/palettes.js';
import { RADIUS } from '../../constants/scales.js';
import { themed } from '../../hooks/theme.js';
import { AppText } from '../AppText.js';
import { Badge } from '../Badge.js';
import { Row } from '../Rows.js';

const STATES = {
  locked: { spoken: 'locked', badge: <Badge label="Wanderer" icon="lock" tone="paid" /> },
  stored: {
    spoken: 'open, available offline',
    badge: <Badge label="Works offline" icon="check" tone="good" />,
  },
  open: { spoken: 'open' },
};

export const CityRow = memo(function CityRow({ city, locked, stored, onOpen }) {
  const styles = useStyles();
  const { spoken, badge } = STATES[locked ? 'locked' : stored ? 'stored' : 'open'];
  const stamp = (
    <View style={[styles.stamp, !locked && styles.open]}>
      <AppText variant="label" tone={locked ? 'muted' : 'accent'} allowFontScaling={false}>
        {city.countryCode}
      </AppText>
    </View>
  );
  return (
    <Row
      testID="city"
      lead={stamp}
      title={city.name}
      detail={city.countryName}
      spoken={spoken}
      onPress={() => onOpen(city, locked)}
    >
      {badge}
    </Row>
  );
});

const useStyles = themed((palette) => ({
  stamp: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: palette.raised,
  },
  open: { backgroundColor: tint(palette.accent, 0.1) },
}));
