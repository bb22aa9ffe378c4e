import { StyleSheet } from 'react-native';
import { categoryLook } from '../../constants/palettes.js';
import { SPACE } from '../../constants/scales.js';
import { AppText } from '../AppText.js';
import { Inline, Stack } from '../Layout.js';
import { Tile } from '../Tile.js';
import { MatchRing } from './MatchRing.js';
import { OpenStatus } from './OpenStatus.js';
import { ScoreCells } from './Scores.js';

export const PlaceHead = ({ place, meta, large, children }) => (
  <Inline gap="md">
    <Tile {...categoryLook(place.categoryId)} />
    <Stack gap="xxs" fill>
      <AppText variant={large ? 'figure' : 'title'} role={large ? 'heading' : undefined}>
        {place.name}
      </AppText>
      <AppText variant="meta" tone="muted">
        {meta}
      </AppText>
    </Stack>
    {children}
  </Inline>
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
