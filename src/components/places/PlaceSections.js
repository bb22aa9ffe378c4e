import { StyleSheet } from 'react-native';
import { COST_LEVELS, DIFFICULTIES } from '../../constants/catalogue.js';
import { durationText } from '../../utils/clock.js';
import { dateText } from '../../utils/dates.js';
import { costSigns } from '../../utils/placeSummary.js';
import { dotted } from '../../utils/text.js';
import { AppText } from '../AppText.js';
import { Card, Section } from '../Card.js';
import { Fact } from '../Fact.js';
import { Inline } from '../Layout.js';
import { Row, RowGroup } from '../Rows.js';

const VERDICTS = {
  for: { icon: 'plus-circle', tone: 'good' },
  even: { icon: 'circle-half-full', tone: 'muted' },
  against: { icon: 'minus-circle-outline', tone: 'muted' },
};

export const MatchReasons = ({ lines }) => (
  <Section title="Why this match">
    <Card>
      {lines.map(({ topic, verdict, text }) => (
        <Fact key={topic} {...VERDICTS[verdict]} label={topic} text={text} />
      ))}
    </Card>
  </Section>
);

export const PlaceNotes = ({ place, activity }) => (
  <Section title="Good to know">
    <Card>
      <Fact icon="weather-sunset" label="Best time" text={place.bestTime} />
      <Fact icon="timer-sand" label="Time to allow" text={durationText(place.durationMin)} />
      <Fact
        icon="cash-multiple"
        label={dotted('Cost', costSigns(place.costLevel))}
        text={place.costNote || COST_LEVELS[place.costLevel]}
      />
      <Fact
        icon="stairs-up"
        label="Difficulty"
        text={
          place.difficulty &&
          dotted(activity?.name, `${DIFFICULTIES[place.difficulty]} (${place.difficulty} of 3)`)
        }
      />
      <Fact icon="shield-alert-outline" label="Safety" text={place.safetyNote} />
    </Card>
  </Section>
);

export const WeekHours = ({ place, week }) => (
  <Section title={place.checkedAt ? 'Hours' : 'Usual hours'}>
    <Card style={styles.week}>
      {place.hours.length === 0 && <AppText>We don’t know this place’s hours.</AppText>}
      {place.hours.length > 0 &&
        week.map(({ name, isToday, shifts }) => (
          <Inline key={name} stretch wrap style={styles.day}>
            <AppText tone={isToday ? 'accent' : 'soft'}>{isToday ? `${name} (today)` : name}</AppText>
            <AppText tone={isToday ? 'accent' : shifts.length ? 'soft' : 'muted'} style={styles.shifts}>
              {shifts.join('\n') || 'Closed'}
            </AppText>
          </Inline>
        ))}
      <AppText variant="meta" tone="muted">
        {place.checkedAt
          ? `Local time. Confirmed on ${dateText(place.checkedAt)}.`
          : 'Confirm before you go.'}
      </AppText>
    </Card>
  </Section>
);

export const GettingThere = ({ place, walk, onOpenMaps, onShowDriver }) => (
  <Section title="Getting there">
    <RowGroup>
      <Row
        icon="map-marker-outline"
        title={place.address || place.name}
        detail={dotted(place.localName, walk)}
      />
      <Row icon="directions" tone="accent" title="Open in maps" onPress={onOpenMaps} />
      <Row icon="taxi" tone="accent" title="Show to a driver" onPress={onShowDriver} />
    </RowGroup>
  </Section>
);

const styles = StyleSheet.create({
  week: { gap: 6 },
  day: { justifyContent: 'space-between', rowGap: 0 },
  shifts: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
