import { FlashList } from '@shopify/flash-list';
import { createContext, use, useEffect, useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/scales.js';
import { useBottomRoom } from '../hooks/useBottomRoom.js';
import { usePullToRefresh } from '../hooks/usePullToRefresh.js';
import { AppText } from './AppText.js';
import { Inline } from './Layout.js';

const keyOf = (row) => row.key;
const typeOf = (row) => (row.heading ? 'heading' : 'item');
// Otherwise the list scrolls after its first visible row when the order changes.
const HOLD_SCROLL = { disabled: true };

const ListContext = createContext(null);

// A row's size can arrive after the list has shrunk past it, and FlashList would then throw.
function ListCell({ index, onLayout, ...props }) {
  const list = use(ListContext);
  return <View onLayout={(event) => list.current?.getLayout(index) && onLayout(event)} {...props} />;
}

/** A virtual list of `rows`, each with a `key`. It goes back to its top whenever `topFor` changes. */
export function List({ ref, rows, topFor, underTabs, onRefresh, ...props }) {
  const { aboveSystem, aboveTabs } = useBottomRoom();
  const list = useRef(null);
  useImperativeHandle(ref, () => list.current);
  useEffect(() => {
    if (list.current.getAbsoluteLastScrollOffset() > 0) list.current.scrollToTop({ animated: false });
  }, [topFor]);
  return (
    <ListContext value={list}>
      <FlashList
        ref={list}
        data={rows}
        keyExtractor={keyOf}
        getItemType={typeOf}
        CellRendererComponent={ListCell}
        drawDistance={200}
        maintainVisibleContentPosition={HOLD_SCROLL}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: underTabs ? aboveTabs : aboveSystem }}
        refreshControl={usePullToRefresh(onRefresh)}
        {...props}
      />
    </ListContext>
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
