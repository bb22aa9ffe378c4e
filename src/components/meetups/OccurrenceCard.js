import { MEETUP_TYPES } from '../../constants/catalogue.js';
import { dotted } from '../../utils/text.js';
import { AppText } from '../AppText.js';
import { Badge } from '../Badge.js';
import { Card, Cell } from '../Card.js';
import { Icon } from '../Icon.js';
import { Inline } from '../Layout.js';
import { TitledTile } from '../TitledTile.js';

export function MeetupHead({ meetup, underWay, large }) {
  const { label, icon, hue } = MEETUP_TYPES[meetup.type];
  return (
    <TitledTile icon={icon} hue={hue} title={meetup.title} meta={label} large={large}>
      {underWay && <Badge label="On now" tone="good" />}
    </TitledTile>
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
          <Inline stretch>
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
