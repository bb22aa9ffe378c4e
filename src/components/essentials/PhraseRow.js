import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/scales.js';
import { AppText } from '../AppText.js';
import { Icon } from '../Icon.js';
import { Stack } from '../Layout.js';
import { Tappable } from '../Tappable.js';

const RIGHT_TO_LEFT = /[\u0590-\u08ff]/;

export const PhraseRow = ({ phrase: { english, local, romanised, language }, onPress }) => (
  <Tappable
    testID="phrase"
    label={`${english}: ${romanised || local}. Show it large`}
    onPress={onPress}
    style={styles.row}
  >
    <Stack gap="none" fill>
      <AppText variant="meta" tone="muted">
        {english}
      </AppText>
      <AppText
        variant="section"
        lang={language}
        style={[styles.local, RIGHT_TO_LEFT.test(local) && styles.rightToLeft]}
      >
        {local}
      </AppText>
      {Boolean(romanised) && (
        <AppText variant="meta" tone="accent">
          {romanised}
        </AppText>
      )}
    </Stack>
    <Icon name="arrow-expand" size={17} tone="muted" />
  </Tappable>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, padding: SPACE.md + 2 },
  // Thai, Khmer and Devanagari stack marks above and below the line.
  local: { lineHeight: 29 },
  rightToLeft: { writingDirection: 'rtl', textAlign: 'right' },
});
