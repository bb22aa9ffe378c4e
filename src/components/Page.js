import { useNavigation } from '@react-navigation/native';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../constants/scales.js';
import { themed } from '../hooks/theme.js';
import { useBottomRoom } from '../hooks/useBottomRoom.js';
import { AppText } from './AppText.js';
import { IconButton } from './Button.js';

/** The frame of every screen. Android's edge-to-edge layout doesn't make room for the keyboard, so this does. */
export function Page({ children }) {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, { paddingTop: useSafeAreaInsets().top }]}>
      {children}
    </KeyboardAvoidingView>
  );
}

/** Back, then a `title` or any `lead`, then icon buttons as children. `onBack={null}` leaves Back out. */
export function TopBar({ title, lead, onBack, children }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={[styles.bar, onBack === null && styles.inset]}>
      {onBack !== null && (
        <IconButton icon="arrow-left" label="Back" tone="text" onPress={onBack ?? navigation.goBack} />
      )}
      <View style={styles.lead}>
        {lead}
        {title && (
          <AppText variant="figure" role="heading" numberOfLines={1}>
            {title}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

export function Scroller({ underTabs, ...props }) {
  const styles = useStyles();
  const { aboveSystem, aboveTabs } = useBottomRoom();
  const paddingBottom = underTabs ? aboveTabs : aboveSystem + SPACE.md;
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
      {...props}
    />
  );
}

/** Holds the screen's main action within reach of a thumb. */
export function Footer({ children }) {
  const styles = useStyles();
  return <View style={[styles.footer, { paddingBottom: useBottomRoom().aboveSystem }]}>{children}</View>;
}

const useStyles = themed((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  bar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6 },
  inset: { paddingLeft: SPACE.gutter },
  lead: { flex: 1 },
  content: { gap: SPACE.section, paddingHorizontal: SPACE.gutter, paddingTop: SPACE.sm },
  footer: { gap: SPACE.sm, paddingHorizontal: SPACE.gutter, paddingTop: SPACE.sm },
}));
