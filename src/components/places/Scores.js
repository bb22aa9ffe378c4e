// Solo and social, always as two: each has its own cell, colour, icon and word.
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { SCORES } from '../../constants/catalogue.js';
import { SPACE } from '../../constants/scales.js';
import { scoreBand } from '../../utils/reasons.js';
import { AppText } from '../AppText.js';
import { Card, Cell } from '../Card.js';
import { Icon } from '../Icon.js';
import { Inline } from '../Layout.js';
import { Meter } from '../Meter.js';

export const ScoreCells = memo(function ScoreCells({ place }) {
  return (
    <Inline>
      {Object.entries(SCORES).map(([kind, { label, icon, field }]) => (
        <Cell key={kind}>
          <Inline gap="xs" wrap>
            <Icon name={icon} size={16} tone={kind} />
            <AppText variant="label" tone={kind} style={styles.label}>
              {label}
            </AppText>
            <AppText variant="section">{place[field]}</AppText>
          </Inline>
          <Meter share={place[field] / 100} tone={kind} />
        </Cell>
      ))}
    </Inline>
  );
});

export const ScoreCards = ({ place }) => (
  <Inline stretch>
    {Object.entries(SCORES).map(([kind, { label, icon, field, question }]) => (
      <Card
        key={kind}
        testID="score-card"
        accessible
        role="group"
        aria-label={`${label} score ${place[field]} out of 100. ${scoreBand(kind, place[field])}. ${question}`}
        style={styles.card}
      >
        <Inline gap="xs">
          <Icon name={icon} size={18} tone={kind} />
          <AppText variant="title" tone={kind}>
            {label}
          </AppText>
        </Inline>
        <AppText variant="display">{place[field]}</AppText>
        <Meter share={place[field] / 100} tone={kind} />
        <AppText variant="label" style={styles.band}>
          {scoreBand(kind, place[field])}
        </AppText>
        <AppText variant="meta" tone="muted">
          {question}
        </AppText>
      </Card>
    ))}
  </Inline>
);

const styles = StyleSheet.create({
  label: { flexGrow: 1 },
  card: { flex: 1, gap: SPACE.xs, padding: SPACE.md },
  band: { marginTop: SPACE.xs },
});
