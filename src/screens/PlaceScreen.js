import { useNavigation } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../components/AppText.js';
import { BlankState } from '../components/BlankState.js';
import { Button } from '../components/Button.js';
import { Section } from '../components/Card.js';
import { Inline, Stack } from '../components/Layout.js';
import { Footer, Page, Scroller, TopBar } from '../components/Page.js';
import { MatchRing } from '../components/places/MatchRing.js';
import { OpenStatus } from '../components/places/OpenStatus.js';
import { PlaceHead } from '../components/places/PlaceFacts.js';
import { GettingThere, MatchReasons, PlaceNotes, WeekHours } from '../components/places/PlaceSections.js';
import { ScoreCards } from '../components/places/Scores.js';
import { ROUTES } from '../constants/routes.js';
import { useHandOff } from '../hooks/useHandOff.js';
import { usePlace } from '../hooks/usePlace.js';
import { selectRecord } from '../store/records.js';
import { toggleSaved } from '../store/saved.js';
import { CityGate } from './sections/gates.js';

function PlaceDetail({ cityId, placeId }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { openInMaps } = useHandOff();
  const saved = useSelector((state) => Boolean(selectRecord(state, 'saved', placeId)));
  const { place, summary, reasons, week, activity } = usePlace(cityId, placeId);
  // What lies below the first screenful is drawn a moment later, so that the tap is answered sooner.
  const isSettled = useDeferredValue(true, false);
  if (!place) {
    return (
      <BlankState
        drawing="signpost"
        title="This place is no longer listed"
        reason="It may have closed or moved."
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
    );
  }

  const showDriver = () =>
    navigation.navigate(ROUTES.showCard, {
      headline: place.localName || place.name,
      detail: place.address,
      caption: place.localName && place.name,
    });

  return (
    <>
      <Scroller>
        <Stack>
          <PlaceHead large place={place} meta={summary.meta}>
            <MatchRing match={summary.match} />
          </PlaceHead>
          <OpenStatus {...summary.opening} />
          <ScoreCards place={place} />
        </Stack>
        {Boolean(place.whyAlone) && (
          <Section title="Why it works alone">
            <AppText tone="soft">{place.whyAlone}</AppText>
          </Section>
        )}
        <PlaceNotes place={place} activity={activity} />
        {isSettled && (
          <>
            <MatchReasons lines={reasons} />
            <WeekHours place={place} week={week} />
            <GettingThere
              place={place}
              walk={summary.walk}
              onOpenMaps={() => openInMaps(place)}
              onShowDriver={showDriver}
            />
          </>
        )}
      </Scroller>
      <Footer>
        <Inline top>
          <Button
            fill
            kind="secondary"
            icon="pencil-outline"
            label="Add to journal"
            onPress={() => navigation.navigate(ROUTES.entry, { cityId, placeId })}
          />
          <Button
            fill
            kind={saved ? 'secondary' : 'primary'}
            icon={saved ? 'bookmark-check' : 'bookmark-outline'}
            label={saved ? 'Saved' : 'Save'}
            spoken={saved ? 'Saved. Remove from saved places' : 'Save'}
            onPress={() => dispatch(toggleSaved(place))}
          />
        </Inline>
      </Footer>
    </>
  );
}

export const PlaceScreen = ({ route: { params } }) => (
  <Page>
    <TopBar />
    <CityGate cityId={params.cityId}>
      <PlaceDetail {...params} />
    </CityGate>
  </Page>
);
