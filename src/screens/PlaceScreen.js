import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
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
import { selectPlace } from '../store/catalogue.js';
import { selectRecord } from '../store/records.js';
import { toggleSaved } from '../store/saved.js';
import { CityGate } from './sections/gates.js';

// How far the screen scrolls before the place's name has left it.
const NAME_HEIGHT = 56;

function PlaceDetail({ cityId, placeId, saved, onScroll }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { openInMaps } = useHandOff();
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
      <Scroller scrollEventThrottle={100} onScroll={onScroll}>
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
        <Inline stretch>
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

export function PlaceScreen({ route: { params } }) {
  const dispatch = useDispatch();
  const name = useSelector((state) => selectPlace(state, params.cityId, params.placeId)?.name);
  const save = useSelector((state) => selectRecord(state, 'saved', params.placeId));
  const [scrolled, setScrolled] = useState(false);
  return (
    <Page>
      <TopBar
        lead={
          scrolled && (
            <AppText variant="section" numberOfLines={1}>
              {name}
            </AppText>
          )
        }
      >
        {save && !name && (
          <Button kind="quiet" label="Remove from saved" onPress={() => dispatch(toggleSaved(save))} />
        )}
      </TopBar>
      <CityGate cityId={params.cityId}>
        <PlaceDetail
          {...params}
          saved={Boolean(save)}
          onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > NAME_HEIGHT)}
        />
      </CityGate>
    </Page>
  );
}
