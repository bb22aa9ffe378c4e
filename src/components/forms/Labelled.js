import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { AppText } from '../AppText.js';
import { Stack } from '../Layout.js';

/** A control with its label above, and its error or hint below. */
export function Labelled({ label, error, hint, fill, children }) {
  useAnnouncement(error);
  return (
    <Stack gap="xs" fill={fill}>
      <AppText variant="label" tone="soft">
        {label}
      </AppText>
      {children}
      {Boolean(error) && (
        <View role="alert" aria-live="polite">
          <AppText variant="meta" tone="danger">
            {error}
          </AppText>
        </View>
      )}
      {!error && Boolean(hint) && (
        <AppText variant="meta" tone="muted">
          {hint}
        </AppText>
      )}
    </Stack>
  );
}
