import { View } from 'react-native';
import { RADIUS, SIZE } from '../constants/scales.js';
import { themed } from '../hooks/theme.js';
import { Card, Cell } from './Card.js';
import { Inline, Stack } from './Layout.js';

export function LoadingCards({ label }) {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.cards}>
      {[1, 0.7, 0.45, 0.2].map((opacity) => (
        <Card key={opacity} listed style={{ opacity }}>
          <Inline gap="md">
            <View style={styles.tile} />
            <Stack gap="sm" fill>
              <View style={[styles.line, styles.long]} />
              <View style={styles.line} />
            </Stack>
          </Inline>
          <Inline>
            <Cell style={styles.cell} />
            <Cell style={styles.cell} />
          </Inline>
        </Card>
      ))}
    </View>
  );
}

const useStyles = themed((palette) => ({
  cards: { flex: 1, overflow: 'hidden' },
  tile: {
    width: SIZE.target,
    height: SIZE.target,
    borderRadius: RADIUS.tile,
    backgroundColor: palette.border,
  },
  line: { width: '45%', height: 11, borderRadius: RADIUS.pill, backgroundColor: palette.border },
  long: { width: '75%' },
  cell: { height: SIZE.target },
}));
