import { MEETUP_TYPES } from '../../constants/catalogue.js';
import { dotted } from '../../utils/text.js';
import { AppText } from '../AppText.js';
import { Badge } from '../Badge.js';
import { Card, Cell } from '../Card.js';
import { Icon } from '../Icon.js';
import { Inline, Stack } from '../Layout.js';
import { Tile } from '../Tile.js';

export function MeetupHead({ meetup, underWay, large }) {
  const { label, icon, hue } = MEETUP_TYPES[meetup.type];
  return (
    <Inline gap="md">
      <Tile icon={icon} hue={hue} />
      <Stack gap="xxs" fill>
        <AppText variant={large ? 'figure' : 'title'} role={large ? 'heading' : undefined}>
          {meetup.title}
        </AppText>
        <AppText variant="meta" tone="muted">
          {label}
        </AppText>
      </Stack>
      {underWay && <Badge label="On now" tone="good" />}
    </Inline>
  );
}

export function OccurrenceCard({ occurrence: { meetup, startTime, endTime, underWay }, onPress }) {
  const time = `${startTime}–${endTime}`;
  return (
    <Card
      listed
      testID="meetup-card"
      label={dotted(meetup.title, underWay && 'On now', time, meetup.venue, MEETUP_TYPES[meetup.type].label)}
      onPress={onPress}
    >
      <MeetupHead meetup={meetup} underWay={underWay} />
      <Inline>
        <Cell>
          <Inline>
            <Icon name="clock-outline" size={16} tone="accent" />
            <AppText variant="title">{time}</AppText>
          </Inline>
          <Inline top>
            <Icon name="map-marker-outline" size={16} tone="accent" />
            <AppText variant="meta" tone="soft" fill>
              {meetup.venue}
            </AppText>
          </Inline>
        </Cell>
      </Inline>
      <AppText variant="meta" tone="muted" numberOfLines={3}>
        {meetup.expectations}
      </AppText>
    </Card>
  );
}
