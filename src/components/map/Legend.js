import { StyleSheet } from 'react-native';
import { categoryLook } from '../../constants/palettes.js';
import { AppText } from '../AppText.js';
import { Inline } from '../Layout.js';
import { Sheet } from '../overlays/Sheet.js';
import { Scroller } from '../Page.js';
import { Tile } from '../Tile.js';

export const Legend = ({ categories, onClose }) => (
  <Sheet title="Legend" onClose={onClose}>
    <Scroller>
      <Inline wrap>
        {categories.map(({ id, name }) => (
          <Inline key={id} style={styles.entry}>
            <Tile {...categoryLook(id)} size={36} />
            <AppText variant="meta" fill>
              {name}
            </AppText>
          </Inline>
        ))}
      </Inline>
      <AppText variant="meta" tone="muted">
        The bright ring is 1.2 km around you, about 15 minutes on foot. Walking times are straight-line
        estimates. Your position never leaves this phone.
      </AppText>
    </Scroller>
  </Sheet>
);

const styles = StyleSheet.create({ entry: { width: '48%' } });
