import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../components/AppText.js';
import { Button } from '../components/Button.js';
import { Inline } from '../components/Layout.js';
import { Footnote } from '../components/List.js';
import { RankedList } from '../components/places/RankedList.js';
import { SPACE } from '../constants/scales.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useCityRefresh } from '../hooks/useCityRefresh.js';
import { useFocusedSelector } from '../hooks/useFocusedSelector.js';
import { useOpenPlace } from '../hooks/useOpenPlace.js';
import { selectCity } from '../store/catalogue.js';
import { selectFiltered, selectFilters, selectShortlist, selectViewpoint } from '../store/ranking.js';
import { filtersReset, selectChosenFilters } from '../store/tonight.js';
import { describeUnknownHours, hasFilters } from '../utils/filters.js';
import { plural } from '../utils/text.js';
import {
  LocationNotice,
  MeetupTonightNotice,
  PlanEndingNotices,
  SignInAgainNotice,
} from './sections/notices.js';
import { NoMatches, PlaceControls } from './sections/PlaceControls.js';

const RANKED_FOR = { solo: 'a night on your own', usual: 'you', social: 'a night in company' };

function Summary() {
  const dispatch = useDispatch();
  const rows = useFocusedSelector(selectShortlist);
  const { tonight } = useFocusedSelector(selectViewpoint);
  const { unknownHours } = useFocusedSelector(selectFiltered);
  const filtered = hasFilters(useFocusedSelector(selectFilters));
  const { walkable } = useFocusedSelector(selectChosenFilters);
  const text = [
    `${plural(rows.length, 'place')} ranked for ${RANKED_FOR[tonight]}.`,
    describeUnknownHours(unknownHours),
  ].join(' ');
  const spoken = `${text} First: ${rows[0]?.place.name}.`;
  useAnnouncement(spoken);
  return (
    <>
      <SignInAgainNotice listed />
      <PlanEndingNotices />
      <MeetupTonightNotice />
      {walkable && <LocationNotice />}
      <Inline aria-live="polite" style={styles.summary}>
        <AppText role="status" aria-label={spoken} variant="meta" tone="muted" fill>
          {text}
        </AppText>
        {(filtered || walkable) && (
          <Button
            kind="quiet"
            label="Reset"
            spoken="Reset filters"
            onPress={() => dispatch(filtersReset())}
          />
        )}
      </Inline>
    </>
  );
}

function Closing() {
  const unconfirmed = useFocusedSelector((state) =>
    selectShortlist(state).some(({ place }) => !place.checkedAt),
  );
  return (
    <>
      {unconfirmed && <Footnote>These are usual hours, on the city’s clock. Confirm before you go.</Footnote>}
      <Button kind="quiet" icon="refresh" label="Check for updates" onPress={useCityRefresh()} />
    </>
  );
}

export function ShortlistScreen() {
  const { timezone } = useSelector(selectCity);
  const rows = useFocusedSelector(selectShortlist);
  const viewpoint = useFocusedSelector(selectViewpoint);
  const filters = useFocusedSelector(selectChosenFilters);
  const openPlace = useOpenPlace();
  const refresh = useCityRefresh();
  return (
    <>
      <PlaceControls />
      {rows.length ? (
        <RankedList
          rows={rows}
          timezone={timezone}
          viewpoint={viewpoint}
          filters={filters}
          onOpen={openPlace}
          onRefresh={refresh}
          ListHeaderComponent={Summary}
          ListFooterComponent={Closing}
        />
      ) : (
        <NoMatches />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { paddingLeft: SPACE.gutter, paddingRight: SPACE.xs, paddingVertical: SPACE.xxs },
});
