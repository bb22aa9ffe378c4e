import { useState } from 'react';
import { TextInput } from 'react-native';
import { FONTS, RADIUS, SIZE, SPACE } from '../constants/scales.js';
import { themed, usePalette } from '../hooks/theme.js';
import { IconButton } from './Button.js';
import { Icon } from './Icon.js';
import { Inline } from './Layout.js';

export function SearchBox({ label, value, onChange }) {
  const styles = useStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <Inline gap="xxs" style={[styles.box, focused && styles.focused]}>
      <Icon name="magnify" tone="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.muted}
        selectionColor={palette.accent}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon="close" label="Clear search" tone="muted" onPress={() => onChange('')} />
      )}
    </Inline>
  );
}

const useStyles = themed((palette) => ({
  box: {
    marginHorizontal: SPACE.gutter,
    marginVertical: SPACE.xs,
    paddingLeft: SPACE.md,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  focused: { borderColor: palette.accent },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.target,
    paddingHorizontal: 6,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: palette.text,
  },
}));
