import { ActivityIndicator } from 'react-native';
import { RADIUS, SIZE, SPACE } from '../constants/scales.js';
import { themed, usePalette } from '../hooks/theme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Tappable } from './Tappable.js';

const TONES = { primary: 'onAccent', paid: 'card', secondary: 'text', quiet: 'accent', danger: 'danger' };

export function Button({ label, spoken = label, kind = 'primary', icon, busy, disabled, fill, onPress }) {
  const styles = useStyles();
  const palette = usePalette();
  const tone = TONES[kind];
  return (
    <Tappable
      label={spoken}
      aria-busy={busy}
      disabled={busy || disabled}
      onPress={() => onPress()}
      style={[styles.button, styles[kind], fill && styles.fill]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        icon && <Icon name={icon} tone={tone} />
      )}
      <AppText variant={kind === 'quiet' ? 'label' : 'title'} tone={tone} centred style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

export function IconButton({ icon, label, tone, floating, disabled, onPress }) {
  const styles = useStyles();
  return (
    <Tappable
      label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.icon, floating && styles.floating]}
    >
      <Icon name={icon} size={23} tone={disabled ? 'border' : tone} />
    </Tappable>
  );
}

const useStyles = themed((palette) => {
  const outlined = { borderWidth: 1, borderColor: palette.border, backgroundColor: palette.card };
  return {
    button: {
      minHeight: SIZE.button,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACE.sm,
      paddingHorizontal: SPACE.md,
      paddingVertical: SPACE.xs,
      borderRadius: RADIUS.tile,
    },
    fill: { flexGrow: 1, flexShrink: 1 },
    label: { flexShrink: 1 },
    primary: { backgroundColor: palette.accent },
    paid: { backgroundColor: palette.paid },
    secondary: outlined,
    danger: outlined,
    quiet: { minHeight: SIZE.target, gap: SPACE.xs },
    icon: { width: SIZE.target, height: SIZE.target, alignItems: 'center', justifyContent: 'center' },
    floating: { ...outlined, borderRadius: RADIUS.pill },
  };
});
