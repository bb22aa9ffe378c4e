import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/scales.js';
import { themed } from '../../hooks/theme.js';
import { Button } from '../Button.js';
import { Inline } from '../Layout.js';
import { PlaceFacts } from '../places/PlaceFacts.js';
import { Tappable } from '../Tappable.js';

// The library's own background and handle each announce themselves as a slider.
const Background = ({ style }) => <View style={[style, useStyles().background]} />;
const Handle = () => <View style={useStyles().handle} />;

/** The tapped pin's card. A portal lifts it out of the map, which on a small phone is too short for it. */
export function PinCard({ place, summary, bottomRoom, onOpen, onClose }) {
  const styles = useStyles();
  return (
    <Portal>
      <BottomSheet
        detached
        enablePanDownToClose
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        bottomInset={bottomRoom}
        backgroundComponent={Background}
        handleComponent={Handle}
        style={styles.sheet}
        onClose={onClose}
      >
        <BottomSheetScrollView contentContainerStyle={styles.content}>
          <Tappable testID="pin-card" label={`${summary.sentence}.`} onPress={onOpen} style={styles.facts}>
            <PlaceFacts place={place} summary={summary} />
          </Tappable>
          <Inline style={styles.actions}>
            <Button kind="quiet" label="Close" onPress={onClose} />
            <Button kind="quiet" icon="arrow-right" label="See details" onPress={onOpen} />
          </Inline>
        </BottomSheetScrollView>
      </BottomSheet>
    </Portal>
  );
}

const useStyles = themed((palette) => ({
  sheet: { marginHorizontal: SPACE.md },
  background: {
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
    boxShadow: `0 4px 24px ${palette.shadow}`,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    top: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.outline,
  },
  content: { paddingTop: SPACE.md },
  facts: { gap: 10, paddingHorizontal: SPACE.md },
  actions: { justifyContent: 'space-between' },
}));
