import { themed } from '../../hooks/theme.js';
import { AppText } from '../AppText.js';
import { Badge } from '../Badge.js';
import { Card } from '../Card.js';
import { Icon } from '../Icon.js';
import { Inline, Stack } from '../Layout.js';
import { Tile } from '../Tile.js';

export function PlanCard({ name, icon, tone = 'paid', status, held, featured, unlocks, children }) {
  const styles = useStyles();
  return (
    <Card role="group" aria-label={name} style={featured && styles.featured}>
      <Inline gap="md">
        <Tile icon={icon} hue={tone} />
        <Stack gap="none" fill>
          <AppText variant="section" role="heading" aria-level={2}>
            {name}
          </AppText>
          {Boolean(status) && (
            <AppText variant="meta" tone="soft">
              {status}
            </AppText>
          )}
        </Stack>
        {held && <Badge label="Yours" icon="check" tone="good" />}
      </Inline>
      <Stack gap="xs">
        {unlocks.map((text) => (
          <Inline key={text} stretch>
            <Icon name="check" tone={tone} />
            <AppText tone="soft" fill>
              {text}
            </AppText>
          </Inline>
        ))}
      </Stack>
      {children}
    </Card>
  );
}

const useStyles = themed((palette) => ({ featured: { borderColor: palette.paid } }));
