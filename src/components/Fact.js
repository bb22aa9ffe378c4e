import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Inline, Stack } from './Layout.js';

/** A labelled note on a detail screen. It draws nothing without `text`. */
export const Fact = ({ icon, tone = 'muted', label, text }) =>
  text ? (
    <Inline gap="md" stretch>
      <Icon name={icon} tone={tone} />
      <Stack gap="xxs" fill>
        <AppText variant="label" tone="muted">
          {label}
        </AppText>
        <AppText selectable>{text}</AppText>
      </Stack>
    </Inline>
  ) : null;
