import { FlashList } from '@shopify/flash-list';
import { useEffect, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../constants/scales.js';
import { useBottomRoom } from '../hooks/useBottomRoom.js';
import { usePullToRefresh } from '../hooks/usePullToRefresh.js';
import { AppText } from './AppText.js';
import { Inline } from './Layout.js';

const keyOf = (row) => row.key;
const typeOf = (row) => (row.heading ? 'heading' : 'item');
// Otherwise the list scrolls after its first visible row when the order changes.
const HOLD_SCROLL = { disabled: true };

/** A virtual list of `rows`, each with a `key`. It goes back to its top whenever `topFor` changes. */
export function List({ ref, rows, topFor, underTabs, onRefresh, ...props }) {
  const { aboveSystem, aboveTabs } = useBottomRoom();
  const list = useRef(null);
  useImperativeHandle(ref, () => list.current);
  useEffect(() => {
    if (list.current.getAbsoluteLastScrollOffset() > 0) list.current.scrollToTop({ animated: false });
  }, [topFor]);
  return (
    <FlashList
      ref={list}
      data={rows}
      keyExtractor={keyOf}
      getItemType={typeOf}
      drawDistance={200}
      maintainVisibleContentPosition={HOLD_SCROLL}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: underTabs ? aboveTabs : aboveSystem }}
      refreshControl={usePullToRefresh(onRefresh)}
      {...props}
    />
  );
}

export const ListHeading = ({ title, children }) => (
  <Inline wrap style={styles.heading}>
    <AppText variant="section" role="heading" aria-level={2} style={styles.title}>
      {title}
    </AppText>
    {children}
  </Inline>
);

export const Footnote = (props) => (
  <AppText variant="meta" tone="muted" centred style={styles.footnote} {...props} />
);

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.form },
  title: { flexGrow: 1, flexShrink: 1 },
  footnote: { paddingHorizontal: SPACE.section, paddingTop: SPACE.gutter },
});
