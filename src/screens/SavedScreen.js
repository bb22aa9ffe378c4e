import { useDispatch, useSelector } from 'react-redux';
import { Badge } from '../components/Badge.js';
import { BlankState } from '../components/BlankState.js';
import { Card } from '../components/Card.js';
import { List, ListHeading } from '../components/List.js';
import { Page, TopBar } from '../components/Page.js';
import { PlaceHead } from '../components/places/PlaceFacts.js';
import { ScoreCells } from '../components/places/Scores.js';
import { useOpenPlace } from '../hooks/useOpenPlace.js';
import { selectIsLocked, selectTaxonomy } from '../store/catalogue.js';
import { selectSavedRows } from '../store/saved.js';
import { syncNow } from '../store/sync.js';
import { scoresInWords } from '../utils/placeSummary.js';

function CityHeading({ cityId, cityName }) {
  const locked = useSelector((state) => selectIsLocked(state, cityId));
  return (
    <ListHeading title={cityName}>{locked && <Badge label="Wanderer" icon="lock" tone="paid" />}</ListHeading>
  );
}

export function SavedScreen({ navigation }) {
  const dispatch = useDispatch();
  const openPlace = useOpenPlace();
  const rows = useSelector(selectSavedRows);
  const { categories } = useSelector(selectTaxonomy);

  const renderRow = ({ item: { heading, items, item: save } }) =>
    heading ? (
      <CityHeading cityId={heading} cityName={items[0].cityName} />
    ) : (
      <Card
        listed
        testID="saved-card"
        label={`${save.name}, ${scoresInWords(save)}.`}
        onPress={() => openPlace(save)}
      >
        <PlaceHead place={save} meta={categories[save.categoryId]?.name} />
        <ScoreCells place={save} />
      </Card>
    );

  return (
    <Page>
      <TopBar title="Saved places" />
      {rows.length ? (
        <List rows={rows} renderItem={renderRow} onRefresh={() => dispatch(syncNow({ byHand: true }))} />
      ) : (
        <BlankState
          drawing="bookmark"
          title="Nothing saved yet"
          reason="Tap Save on a place to keep it here."
          action={{ label: 'Find places', onPress: navigation.goBack }}
        />
      )}
    </Page>
  );
}
