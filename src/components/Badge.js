import { StyleSheet } from 'react-native';
import { tint } from '../constants/palettes.js';
import { RADIUS, SPACE } from '../constants/scales.js';
import { usePalette } from '../hooks/theme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Inline } from './Layout.js';

export function Badge({ label, icon, tone }) {
  return (
    <Inline gap="xs" style={[styles.badge, { backgroundColor: tint(usePalette()[tone], 0.09) }]}>
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <AppText variant="caption" tone={tone} maxFontSizeMultiplier={1.15}>
        {label}
      </AppText>
    </Inline>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACE.sm, paddingVertical: SPACE.xs, borderRadius: RADIUS.pill },
});
