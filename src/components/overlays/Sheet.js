import { useEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE } from '../../constants/scales.js';
import { themed } from '../../hooks/theme.js';
import { AppText } from '../AppText.js';
import { IconButton } from '../Button.js';
import { Inline } from '../Layout.js';

/** A panel on the bottom edge, shown while it is mounted. A `tall` one has room for a list. */
export function Sheet({ title, tall, onClose, children }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <Modal visible onDismiss={onClose} overlayAccessibilityLabel="Dismiss" />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.layer, { paddingTop: top + 2 * SPACE.section }]}
        aria-modal
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onClose}
      >
        <View style={[styles.sheet, tall && styles.tall]}>
          <Inline style={styles.head}>
            <AppText variant="section" role="heading" aria-level={2} fill>
              {title}
            </AppText>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Inline>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const useStyles = themed((palette) => ({
  layer: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.page,
  },
  tall: { flex: 1 },
  head: { paddingLeft: SPACE.gutter, paddingRight: 6, paddingTop: SPACE.sm },
}));
