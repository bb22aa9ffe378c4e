import { StyleSheet } from 'react-native';
import { tint } from '../constants/palettes.js';
import { RADIUS, SIZE, SPACE } from '../constants/scales.js';
import { usePalette } from '../hooks/theme.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { AppText } from './AppText.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { Inline } from './Layout.js';

/** A line on a tint, with at most one `action`: `{ label, onPress }`. With a `role` it is spoken too. */
export function Notice({ text, icon = 'information-outline', tone = 'muted', action, listed, role }) {
  const backgroundColor = tint(usePalette()[tone], 0.09);
  useAnnouncement(role && text);
  return (
    <Inline
      gap="xxs"
      role={role}
      aria-live={role && 'polite'}
      style={[styles.notice, listed && styles.listed, { backgroundColor }]}
    >
      <Icon name={icon} size={18} tone={tone} />
      <AppText variant="meta" tone="soft" style={styles.text}>
        {text}
      </AppText>
      {action && <Button kind="quiet" {...action} />}
    </Inline>
  );
}

export const ErrorNotice = ({ error, ...props }) =>
  error ? <Notice role="alert" tone="danger" icon="alert-circle-outline" text={error} {...props} /> : null;

const styles = StyleSheet.create({
  notice: { minHeight: SIZE.target, paddingLeft: SPACE.md, borderRadius: RADIUS.tile },
  listed: { marginHorizontal: SPACE.gutter, marginVertical: SPACE.xs },
  text: { flex: 1, padding: SPACE.sm },
});
