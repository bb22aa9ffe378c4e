import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { SPACE } from '../constants/scales.js';
import { useBottomRoom } from '../hooks/useBottomRoom.js';
import { AppText } from './AppText.js';
import { Button } from './Button.js';
import { Drawing } from './Drawing.js';

/** Fills the room of something that is empty, locked or failed, and says what to do next. */
export function BlankState({ drawing, title, reason, action, children }) {
  const { aboveTabs } = useBottomRoom();
  const hasRoom = useSafeAreaFrame().height > 600;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.state, { paddingBottom: aboveTabs }]}
    >
      <View style={!hasRoom && styles.small}>
        <Drawing name={drawing} />
      </View>
      <AppText variant="section" role="heading" aria-level={2} centred>
        {title}
      </AppText>
      <AppText tone="muted" centred>
        {reason}
      </AppText>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
          {children}
        </View>
      )}
    </ScrollView>
  );
}

export const FailedState = ({ title, reason, onRetry }) => (
  <BlankState drawing="signal" title={title} reason={reason} action={{ label: 'Retry', onPress: onRetry }} />
);

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.section,
    paddingTop: SPACE.sm,
  },
  small: { marginVertical: -18, transform: [{ scale: 0.66 }] },
  action: { minWidth: 200, maxWidth: '100%', marginTop: SPACE.sm },
});
