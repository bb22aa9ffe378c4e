import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { AppText } from '../components/AppText.js';
import { BlankState } from '../components/BlankState.js';
import { Button } from '../components/Button.js';
import { Card, Section } from '../components/Card.js';
import { Fact } from '../components/Fact.js';
import { MeetupHead } from '../components/meetups/OccurrenceCard.js';
import { Footer, Page, Scroller, TopBar } from '../components/Page.js';
import { Row, RowGroup } from '../components/Rows.js';
import { useHandOff } from '../hooks/useHandOff.js';
import { selectCity } from '../store/catalogue.js';
import { selectAgenda, selectCityToday } from '../store/meetups.js';
import { selectCityId } from '../store/preferences.js';
import { describeDay, dateText } from '../utils/dates.js';
import { describePattern } from '../utils/meetups.js';
import { dotted } from '../utils/text.js';
import { CityGate } from './sections/gates.js';

function MeetupDetail({ meetupId, date }) {
  const navigation = useNavigation();
  const { addToCalendar, openInMaps } = useHandOff();
  const city = useSelector(selectCity);
  const today = useSelector(selectCityToday);
  const occurrence = useSelector(selectAgenda).find((one) => one.meetup.id === meetupId && one.date === date);
  if (!occurrence) {
    return (
      <BlankState
        drawing="calendar"
        title="This one is over"
        reason="The list has the dates still to come."
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
    );
  }

  const { meetup, startsAt, endsAt, startTime, endTime, underWay } = occurrence;
  const event = {
    title: meetup.title,
    location: `${meetup.venue}, ${city.name}`,
    notes: meetup.expectations ?? '',
    timeZone: city.timezone,
    startsAt,
    endsAt,
  };

  return (
    <>
      <Scroller>
        <MeetupHead large meetup={meetup} underWay={underWay} />
        <Card>
          <Fact
            icon="calendar-clock"
            tone="accent"
            label={`When, in ${city.name}`}
            text={dotted(describeDay(date, today), `${startTime}–${endTime}`)}
          />
          <Fact icon="repeat" tone="accent" label="Repeats" text={describePattern(meetup)} />
          <AppText variant="meta" tone="muted">
            {meetup.checkedAt
              ? `Confirmed on ${dateText(meetup.checkedAt)}.`
              : 'This is its usual time. Confirm before you go.'}
          </AppText>
        </Card>
        {Boolean(meetup.expectations) && (
          <Section title="What to expect">
            <AppText tone="soft">{meetup.expectations}</AppText>
          </Section>
        )}
        <Section title="Where">
          <RowGroup>
            <Row icon="map-marker-outline" title={meetup.venue} />
            <Row
              icon="directions"
              tone="accent"
              title="Open in maps"
              onPress={() => openInMaps({ ...meetup, name: meetup.title })}
            />
          </RowGroup>
        </Section>
      </Scroller>
      <Footer>
        <Button icon="calendar-plus" label="Add to calendar" onPress={() => addToCalendar(event)} />
      </Footer>
    </>
  );
}

export const MeetupScreen = ({ route }) => (
  <Page>
    <TopBar />
    <CityGate cityId={useSelector(selectCityId)}>
      <MeetupDetail {...route.params} />
    </CityGate>
  </Page>
);
