import { useState } from 'react';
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
  const rows = search(options, query);

  function pick(key) {
    onPick(key);
    if (!several) onClose();
  }

  function renderOption({ item, index }) {
    const picked = pickedKeys.includes(item.key);
    return (
      <GroupSlice isFirst={index === 0} isLast={index === rows.length - 1}>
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
    <Sheet tall title={title} onClose={onClose}>
      {options.length >= SEARCH_FROM && <SearchBox label="Search" value={query} onChange={setQuery} />}
      <List rows={rows} renderItem={renderOption} ListEmptyComponent={<Footnote>{emptyText}</Footnote>} />
      {action && (
        <Footer>
          <Button {...action} />
        </Footer>
      )}
    </Sheet>
  );
}
