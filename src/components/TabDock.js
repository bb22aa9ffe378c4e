import { View } from 'react-native';
import { tint } from '../constants/palettes.js';
import { RADIUS, SIZE, SPACE } from '../constants/scales.js';
import { themed } from '../hooks/theme.js';
import { useBottomRoom } from '../hooks/useBottomRoom.js';
import { AppText } from './AppText.js';
import { Capsule } from './Capsule.js';
import { Icon } from './Icon.js';
import { Tappable } from './Tappable.js';

/** The floating tab bar. `tabs` are `{ name, icon }`, and each icon has an `-outline` twin. */
export function TabDock({ tabs, index, onSelect }) {
  const styles = useStyles();
  const { aboveSystem } = useBottomRoom();
  return (
    <>
      <View style={[styles.sill, { height: aboveSystem + SIZE.tabBar / 2 }]} />
      <View style={[styles.dock, { bottom: aboveSystem }]}>
        <View role="tablist" style={styles.tabs}>
          <Capsule index={index} count={tabs.length} style={styles.capsule} />
          {tabs.map(({ name, icon }, at) => (
            <Tappable
              key={name}
              role="tab"
              aria-selected={at === index}
              label={name}
              onPress={() => onSelect(at)}
              style={styles.tab}
            >
              <Icon
                name={at === index ? icon : `${icon}-outline`}
                size={22}
                tone={at === index ? 'accent' : 'muted'}
              />
              <AppText
                variant="caption"
                tone={at === index ? 'text' : 'muted'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
              >
                {name}
              </AppText>
            </Tappable>
          ))}
        </View>
      </View>
    </>
  );
}

const useStyles = themed((palette) => ({
  // Keeps scraps of the list from showing under the bar.
  sill: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: palette.page },
  dock: {
    position: 'absolute',
    left: SPACE.md,
    right: SPACE.md,
    height: SIZE.tabBar,
    padding: SPACE.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.isDark ? palette.raised : palette.card,
    boxShadow: `0 6px 20px ${palette.shadow}`,
  },
  tabs: { flex: 1, flexDirection: 'row' },
  capsule: { borderRadius: RADIUS.pill, backgroundColor: tint(palette.accent, 0.13) },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center' },
}));
