import { useState } from 'react';
import { RADIUS, SIZE, SPACE } from '../../constants/scales.js';
import { themed } from '../../hooks/theme.js';
import { AppText } from '../AppText.js';
import { IconButton } from '../Button.js';
import { Icon } from '../Icon.js';
import { Inline } from '../Layout.js';
import { Tappable } from '../Tappable.js';
import { Labelled } from './Labelled.js';

/** A field whose value is chosen in a picker, which `picker(close)` draws. */
export function PickField({ label, text, placeholder, icon = 'chevron-down', picker, onClear, ...props }) {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  return (
    <Labelled label={label} {...props}>
      <Inline gap="none" style={styles.box}>
        <Tappable
          label={`${label}: ${text || placeholder}`}
          onPress={() => setOpen(true)}
          style={styles.target}
        >
          <AppText tone={text ? 'text' : 'muted'} fill>
            {text || placeholder}
          </AppText>
          {!(text && onClear) && <Icon name={icon} tone="muted" />}
        </Tappable>
        {Boolean(text && onClear) && (
          <IconButton icon="close" label={`Clear ${label.toLowerCase()}`} tone="muted" onPress={onClear} />
        )}
      </Inline>
      {open && picker(() => setOpen(false))}
    </Labelled>
  );
}

const useStyles = themed((palette) => ({
  box: {
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  target: {
    flex: 1,
    minHeight: SIZE.row - 2,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.gutter,
    paddingRight: SPACE.md,
    paddingVertical: SPACE.xs,
  },
}));
