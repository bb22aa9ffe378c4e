import { Image, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/scales.js';
import { themed } from '../../hooks/theme.js';
import { usePhoto } from '../../hooks/usePhoto.js';
import { AppText } from '../AppText.js';
import { Icon } from '../Icon.js';

/** Cropped to a band in the timeline, and `whole` in the editor. */
export function Photo({ id, whole }) {
  const styles = useStyles();
  const uri = usePhoto(id);
  return (
    <View style={[styles.frame, whole && styles.whole]}>
      {uri ? (
        <Image
          source={{ uri }}
          accessibilityLabel="Your photo"
          resizeMode={whole ? 'contain' : 'cover'}
          style={styles.image}
        />
      ) : (
        <Icon name="image-outline" size={28} tone="muted" />
      )}
      {uri === null && (
        <AppText variant="meta" tone="muted" centred>
          This photo hasn’t reached this phone yet.
        </AppText>
      )}
    </View>
  );
}

const useStyles = themed((palette) => ({
  frame: {
    aspectRatio: 16 / 10,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    backgroundColor: palette.raised,
  },
  whole: { aspectRatio: 4 / 3 },
  image: { position: 'absolute', inset: 0 },
}));
