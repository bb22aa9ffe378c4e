import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '../constants/scales.js';
import { themed } from '../hooks/theme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Stack } from './Layout.js';
import { Tappable } from './Tappable.js';

/** A row of a group. With `onPress` it is a button, and ends in a chevron unless it has children. */
export function Row({
  title,
  detail,
  icon,
  lead,
  tone = 'text',
  lines,
  spoken,
  onPress,
  children,
  ...props
}) {
  const styles = useStyles();
  const content = (
    <>
      {lead ?? (icon && <Icon name={icon} size={22} tone={tone === 'text' ? 'muted' : tone} />)}
      <Stack gap="none" fill>
        <AppText tone={tone} numberOfLines={lines}>
          {title}
        </AppText>
        {Boolean(detail) && (
          <AppText variant="meta" tone="muted">
            {detail}
          </AppText>
        )}
      </Stack>
      {children ?? (onPress && <Icon name="chevron-right" tone="muted" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tappable
      label={[title, detail, spoken].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={styles.row}
      {...props}
    >
      {content}
    </Tappable>
  );
}

export function RowGroup({ children }) {
  const styles = useStyles();
  return (
    <View style={[styles.group, styles.first, styles.last]}>
      {Children.toArray(children).map((row, at) => (
        <Fragment key={row.key}>
          {at > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** One row's share of a group, for virtual lists. */
export function GroupSlice({ isFirst, isLast, children }) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.group,
        styles.slice,
        isFirst && [styles.first, styles.firstSlice],
        isLast && styles.last,
      ]}
    >
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

const useStyles = themed((palette) => ({
  row: {
    minHeight: SIZE.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md + 2,
    paddingVertical: SPACE.sm,
  },
  group: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  slice: { marginHorizontal: SPACE.gutter },
  firstSlice: { marginTop: 10 },
  divider: { height: 1, marginLeft: SPACE.md + 2, backgroundColor: palette.border },
}));
