import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { BlankState } from '../components/BlankState.js';
import { Button, IconButton } from '../components/Button.js';
import { EntryCard } from '../components/journal/EntryCard.js';
import { Footnote, List } from '../components/List.js';
import { Notice } from '../components/Notice.js';
import { Footer, Page, TopBar } from '../components/Page.js';
import { SearchBox } from '../components/SearchBox.js';
import { ROUTES } from '../constants/routes.js';
import { SPACE } from '../constants/scales.js';
import { useFocusedSelector } from '../hooks/useFocusedSelector.js';
import { useHandOff } from '../hooks/useHandOff.js';
import { selectRecords } from '../store/records.js';
import { syncNow } from '../store/sync.js';
import { selectEntriesOf, selectTrip } from '../store/trips.js';
import { journalFile } from '../utils/exports.js';
import { createSearch } from '../utils/text.js';
import { TripBar } from './sections/TripBar.js';

const search = createSearch(({ text, cityName, placeName }) => [text, cityName, placeName]);

function describeDraft({ text }) {
  const letters = [...text.trim().replace(/\s+/g, ' ')];
  return letters.length
    ? `Unfinished: “${letters.slice(0, 40).join('')}${letters.length > 40 ? '…' : ''}”`
    : 'An entry is unfinished.';
}

export function JournalScreen({ navigation: { navigate } }) {
  const dispatch = useDispatch();
  const { shareFile } = useHandOff();
  const trip = useSelector(selectTrip);
  const entries = useSelector((state) => selectEntriesOf(state, trip?.id));
  const drafts = Object.values(useFocusedSelector(selectRecords('drafts')));
  const [query, setQuery] = useState('');
  const found = search(entries, query);
  const openEntry = useCallback((entryId) => navigate(ROUTES.entry, { entryId }), [navigate]);
  const add = {
    label: 'New entry',
    icon: 'pencil-outline',
    onPress() {
      setQuery('');
      openEntry();
    },
  };

  const renderDraft = (draft) => (
    <Notice
      key={draft.id}
      listed
      tone="accent"
      icon="pencil-outline"
      text={describeDraft(draft)}
      action={{ label: 'Continue', onPress: () => openEntry(draft.id) }}
    />
  );

  return (
    <Page>
      <TopBar title="Journal">
        {entries.length > 0 && (
          <IconButton
            icon="export-variant"
            label="Export as text"
            onPress={() => shareFile(journalFile(trip, entries))}
          />
        )}
      </TopBar>
      {trip && <TripBar trip={trip} />}
      {entries.length + drafts.length > 0 ? (
        <>
          {entries.length > 0 && <SearchBox label="Search this journal" value={query} onChange={setQuery} />}
          <List
            rows={found}
            topFor={`${trip?.id}/${query}`}
            keyExtractor={({ id }) => id}
            onRefresh={() => dispatch(syncNow({ byHand: true }))}
            renderItem={({ item, index }) => (
              <EntryCard entry={item} startsDay={item.date !== found[index - 1]?.date} onOpen={openEntry} />
            )}
            ListHeaderComponent={<View style={styles.top}>{drafts.map(renderDraft)}</View>}
            ListEmptyComponent={query ? <Footnote>No entry of this trip has those words.</Footnote> : null}
          />
          <Footer>
            <Button {...add} />
          </Footer>
        </>
      ) : (
        <BlankState
          drawing="journal"
          title="Nothing written yet"
          reason="A few lines tonight will bring the whole day back in a year."
          action={add}
        >
          {!trip && <Button kind="quiet" label="Plan a trip first" onPress={() => navigate(ROUTES.trip)} />}
        </BlankState>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ top: { paddingBottom: SPACE.md } });
