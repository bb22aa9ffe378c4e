import { useState } from 'react';
import { ScrollView } from 'react-native';
import { useBottomRoom } from '../../hooks/useBottomRoom.js';
import { createSearch } from '../../utils/text.js';
import { Button } from '../Button.js';
import { Icon } from '../Icon.js';
import { Footnote, List } from '../List.js';
import { Footer } from '../Page.js';
import { GroupSlice, Row } from '../Rows.js';
import { SearchBox } from '../SearchBox.js';
import { Sheet } from './Sheet.js';

const SEARCH_FROM = 9;
const search = createSearch(({ title, detail }) => [title, detail]);

/**
 * Picks from `options` of `{ key, title, detail }`. Picking one closes the sheet, unless it is for
 * `several`. `action` is a button at its foot.
 */
export function PickSheet({
  title,
  options,
  pickedKeys,
  several,
  action,
  emptyText = 'Nothing matches that.',
  onPick,
  onClose,
}) {
  const [query, setQuery] = useState('');
  const { aboveSystem } = useBottomRoom();
  const rows = search(options, query);
  const isLong = options.length >= SEARCH_FROM;

  function pick(key) {
    onPick(key);
    if (!several) onClose();
  }

  function renderOption({ item, index }) {
    const picked = pickedKeys.includes(item.key);
    return (
      <GroupSlice key={item.key} isFirst={index === 0} isLast={index === rows.length - 1}>
        <Row
          role={several ? 'checkbox' : 'radio'}
          aria-checked={picked}
          title={item.title}
          detail={item.detail}
          onPress={() => pick(item.key)}
        >
          {picked && <Icon name="check" tone="accent" />}
        </Row>
      </GroupSlice>
    );
  }

  return (
    <Sheet tall={isLong} title={title} onClose={onClose}>
      {isLong && <SearchBox label="Search" value={query} onChange={setQuery} />}
      {rows.length === 0 && <Footnote>{emptyText}</Footnote>}
      {isLong ? (
        <List rows={rows} topFor={query} renderItem={renderOption} />
      ) : (
        <ScrollView contentContainerStyle={{ paddingBottom: aboveSystem }}>
          {rows.map((item, index) => renderOption({ item, index }))}
        </ScrollView>
      )}
      {action && (
        <Footer>
          <Button {...action} />
        </Footer>
      )}
    </Sheet>
  );
}
