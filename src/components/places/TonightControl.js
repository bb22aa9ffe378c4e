import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { TONIGHT_POSITIONS } from '../../constants/options.js';
import { SPACE } from '../../constants/scales.js';
import { AppText } from '../AppText.js';
import { Icon } from '../Icon.js';
import { Inline, Stack } from '../Layout.js';
import { Segmented } from '../Segmented.js';

export const TonightControl = memo(function TonightControl({ value, onChange }) {
  return (
    <Stack style={styles.control}>
      <Inline gap="xs">
        <Icon name="weather-night" size={15} />
        <AppText variant="label" maxFontSizeMultiplier={1.4}>
          Tonight
        </AppText>
        <AppText
          variant="caption"
          tone="muted"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.hint}
        >
          {value === 'usual' ? 'Alone, or in company?' : 'Your profile stays as it is'}
        </AppText>
      </Inline>
      <Segmented label="Tonight" options={TONIGHT_POSITIONS} value={value} onChange={onChange} />
    </Stack>
  );
});

const styles = StyleSheet.create({
  control: { gap: 6, paddingHorizontal: SPACE.gutter, paddingTop: SPACE.xxs },
  hint: { flex: 1, textAlign: 'right' },
});
