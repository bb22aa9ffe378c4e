import { memo } from 'react';
import { RADIUS, SPACE } from '../../constants/scales.js';
import { themed } from '../../hooks/theme.js';
import { summarisePlace } from '../../utils/placeSummary.js';
import { AppText } from '../AppText.js';
import { Card } from '../Card.js';
import { PlaceFacts } from './PlaceFacts.js';

/** `moved` is how many ranks the last Tonight switch raised the place. */
export const PlaceCard = memo(function PlaceCard({ place, timezone, viewpoint, moved = 0, onOpen }) {
  const styles = useStyles();
  const summary = summarisePlace(place, timezone, viewpoint);
  const [word, arrow, tone] = moved > 0 ? ['up', '↑', 'good'] : ['down', '↓', 'muted'];
  const movement = moved ? `, ${word} ${Math.abs(moved)}` : '';
  return (
    <Card listed testID="place-card" label={`${summary.sentence}${movement}.`} onPress={() => onOpen(place)}>
      <PlaceFacts place={place} summary={summary} />
      {moved !== 0 && (
        <AppText
          variant="caption"
          tone={tone}
          maxFontSizeMultiplier={1.2}
          style={styles.moved}
        >{`${arrow} ${Math.abs(moved)}`}</AppText>
      )}
    </Card>
  );
});

const useStyles = themed((palette) => ({
  moved: {
    position: 'absolute',
    top: -9,
    left: SPACE.md,
    minWidth: 44,
    paddingHorizontal: 6,
    textAlign: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.raised,
  },
}));
