import { AppText } from '../AppText.js';
import { Stack } from '../Layout.js';

/** A control with its label above, and its error or hint below. */
export const Labelled = ({ label, error, hint, fill, children }) => (
  <Stack gap="xs" fill={fill}>
    <AppText variant="label" tone="soft">
      {label}
    </AppText>
    {children}
    {Boolean(error) && (
      <AppText variant="meta" tone="danger" role="alert">
        {error}
      </AppText>
    )}
    {!error && Boolean(hint) && (
      <AppText variant="meta" tone="muted">
        {hint}
      </AppText>
    )}
  </Stack>
);
