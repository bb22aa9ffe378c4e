import { StyleSheet } from 'react-native';
import { categoryLook } from '../../constants/palettes.js';
import { SPACE } from '../../constants/scales.js';
import { AppText } from '../AppText.js';
import { Inline } from '../Layout.js';
import { TitledTile } from '../TitledTile.js';
import { MatchRing } from './MatchRing.js';
import { OpenStatus } from './OpenStatus.js';
import { ScoreCells } from './Scores.js';

export const PlaceHead = ({ place, ...props }) => (
  <TitledTile {...categoryLook(place.categoryId)} title={place.name} {...props} />
);

/** What a place's card holds, on the Shortlist and on the Map. */
export const PlaceFacts = ({ place, summary }) => (
  <>
    <PlaceHead place={place} meta={summary.meta}>
      <MatchRing match={summary.match} />
    </PlaceHead>
    <ScoreCells place={place} />
    <Inline wrap style={styles.foot}>
      <AppText variant="caption" tone="soft" style={styles.reason}>
        {summary.reason}
      </AppText>
      <OpenStatus {...summary.opening} />
      {summary.walk && (
        <AppText variant="caption" tone="muted">
          {summary.walk}
        </AppText>
      )}
    </Inline>
  </>
);

const styles = StyleSheet.create({
  foot: { justifyContent: 'space-between', rowGap: SPACE.xs },
  reason: { flexShrink: 1 },
});
