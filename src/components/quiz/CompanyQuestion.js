import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { SCORES } from '../../constants/catalogue.js';
import { SIZE, SPACE } from '../../constants/scales.js';
import { usePalette } from '../../hooks/theme.js';
import { describeCompany } from '../../utils/reasons.js';
import { AppText } from '../AppText.js';
import { Badge } from '../Badge.js';
import { IconButton } from '../Button.js';
import { Card } from '../Card.js';
import { Inline, Stack } from '../Layout.js';

const NUDGE = 10;

export function CompanyQuestion({ value, onChange }) {
  const palette = usePalette();
  const { title, detail } = describeCompany(value);
  return (
    <Stack>
      <Card aria-live="polite" style={styles.meaning}>
        <AppText variant="display" tone="accent" centred>
          {value}
        </AppText>
        <AppText variant="section" centred>
          {title}
        </AppText>
        <AppText tone="muted" centred>
          {detail}
        </AppText>
      </Card>
      <Inline>
        <IconButton
          floating
          icon="minus"
          label="More time alone"
          onPress={() => onChange(Math.max(0, value - NUDGE))}
        />
        {/* The native slider reads only the accessibility props, and the browser's only the aria values. */}
        <Slider
          accessibilityLabel="Company, from alone to social"
          accessibilityValue={{ text: `${value}, ${title}` }}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={value}

          minimumValue={0}
          maximumValue={100}
          step={5}
          tapToSeek
          value={value}
          onValueChange={(next) => onChange(Math.round(next))}
          minimumTrackTintColor={palette.accent}
          maximumTrackTintColor={palette.outline}
          thumbTintColor={palette.accent}
          style={styles.slider}
        />
        <IconButton
          floating
          icon="plus"
          label="More company"
          onPress={() => onChange(Math.min(100, value + NUDGE))}
        />
      </Inline>
      <Inline style={styles.ends}>
        <Badge label="Alone" icon={SCORES.solo.icon} tone="solo" />
        <Badge label="Social" icon={SCORES.social.icon} tone="social" />
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  meaning: { minHeight: 150, gap: SPACE.xs },
  slider: { flex: 1, height: SIZE.target },
  ends: { justifyContent: 'space-between' },
});
