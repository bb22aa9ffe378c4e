import { memo } from 'react';
import { View } from 'react-native';
import { SPACE } from '../../constants/scales.js';
import { themed } from '../../hooks/theme.js';
import { dateText } from '../../utils/dates.js';
import { dotted } from '../../utils/text.js';
import { AppText } from '../AppText.js';
import { Card } from '../Card.js';
import { Icon } from '../Icon.js';
import { Inline } from '../Layout.js';
import { Photo } from './Photo.js';

const EXCERPT = 400;

/** One stop on the timeline. Only a day's first entry shows the date beside it. */
export const EntryCard = memo(function EntryCard({ entry, startsDay, onOpen }) {
  const styles = useStyles();
  const { id, date, cityName, placeName, photoId } = entry;
  const text = entry.text.slice(0, EXCERPT);
  return (
    <View style={styles.stop}>
      <View aria-hidden style={styles.rail}>
        {startsDay && (
          <AppText variant="figure" allowFontScaling={false}>
            {dateText(date, 'd')}
          </AppText>
        )}
        {startsDay && (
          <AppText variant="caption" tone="muted" allowFontScaling={false} style={styles.month}>
            {dateText(date, 'MMM')}
          </AppText>
        )}
        <View style={styles.line} />
      </View>
      <Card
        testID="entry"
        label={dotted(dateText(date, 'd MMMM yyyy'), cityName, placeName, photoId && 'With a photo', text)}
        onPress={() => onOpen(id)}
        style={styles.card}
      >
        <AppText variant="label" tone="muted">
          {dotted(dateText(date, 'EEEE'), cityName)}
        </AppText>
        {photoId && <Photo id={photoId} />}
        <AppText numberOfLines={5}>{text}</AppText>
        {placeName && (
          <Inline gap="xs">
            <Icon name="map-marker" size={15} tone="accent" />
            <AppText variant="label" tone="accent" fill>
              {placeName}
            </AppText>
          </Inline>
        )}
      </Card>
    </View>
  );
});

const useStyles = themed((palette) => ({
  stop: { flexDirection: 'row', gap: 10, paddingLeft: SPACE.md, paddingRight: SPACE.gutter },
  rail: { width: 36, alignItems: 'center' },
  month: { marginBottom: SPACE.xs },
  line: { flex: 1, width: 2, backgroundColor: palette.border },
  card: { flex: 1, gap: SPACE.sm, marginBottom: SPACE.md, padding: SPACE.md },
}));
