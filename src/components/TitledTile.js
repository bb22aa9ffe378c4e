import { AppText } from './AppText.js';
import { Inline, Stack } from './Layout.js';
import { Tile } from './Tile.js';

/** The head of a card, or of a detail screen when `large`. Children sit at its right. */
export const TitledTile = ({ icon, hue, title, meta, large, children }) => (
  <Inline gap="md">
    <Tile icon={icon} hue={hue} />
    <Stack gap="xxs" fill>
      <AppText variant={large ? 'figure' : 'title'} role={large ? 'heading' : undefined}>
        {title}
      </AppText>
      <AppText variant="meta" tone="muted">
        {meta}
      </AppText>
    </Stack>
    {children}
  </Inline>
);
