import { useDispatch, useSelector } from 'react-redux';
import { BlankState } from '../components/BlankState.js';
import { Footnote, List, ListHeading } from '../components/List.js';
import { OccurrenceCard } from '../components/meetups/OccurrenceCard.js';
import { Notice } from '../components/Notice.js';
import { ROUTES } from '../constants/routes.js';
import { useCityRefresh } from '../hooks/useCityRefresh.js';
import { selectCity } from '../store/catalogue.js';
import { selectAgenda, selectCityToday } from '../store/meetups.js';
import { selectNow } from '../store/session.js';
import { switchTonight } from '../store/tonight.js';
import { describeClockGap } from '../utils/clock.js';
import { groupBy, headedRows } from '../utils/collections.js';
import { describeDay } from '../utils/dates.js';

export function MeetupsScreen({ navigation }) {
  const dispatch = useDispatch();
  const refresh = useCityRefresh();
  const city = useSelector(selectCity);
  const agenda = useSelector(selectAgenda);
  const today = useSelector(selectCityToday);
  const gap = describeClockGap(city.timezone, useSelector(selectNow));

  function showSociablePlaces() {
    dispatch(switchTonight('social'));
    navigation.navigate(ROUTES.shortlist);
  }

  if (!agenda.length) {
    return (
      <BlankState
        drawing="calendar"
        title="No meetups this fortnight"
        reason={`${city.name} still has places where you’re likely to end up talking.`}
        action={{ label: 'See sociable places', onPress: showSociablePlaces }}
      />
    );
  }

  const renderRow = ({ item: { heading, item } }) =>
    heading ? (
      <ListHeading title={describeDay(heading, today)} />
    ) : (
      <OccurrenceCard
        occurrence={item}
        onPress={() => navigation.navigate(ROUTES.meetup, { meetupId: item.meetup.id, date: item.date })}
      />
    );

  return (
    <List
      underTabs
      rows={headedRows(groupBy(agenda, ({ date }) => date))}
      renderItem={renderRow}
      onRefresh={refresh}
      ListHeaderComponent={
        gap && <Notice listed icon="clock-outline" text={`Times are on ${city.name}’s clock, ${gap}.`} />
      }
      ListFooterComponent={
        <Footnote>{`That’s the next 14 days.${agenda.every(({ meetup }) => meetup.checkedAt) ? '' : ' These are usual times. Confirm before you go.'}`}</Footnote>
      }
    />
  );
}
