import { useState } from 'react';
import { Button } from '../../src/components/Button.js';
import { Sheet } from '../../src/components/overlays/Sheet.js';
import { Scroller } from '../../src/components/Page.js';
import { FONTS, RADIUS } from '../../src/constants/scales.js';
import { usePalette } from '../../src/hooks/theme.js';

export function DatePicker({ title, value, onPick, onClose }) {
  const palette = usePalette();
  const [date, setDate] = useState(value);
  const style = {
    padding: 14,
    font: `17px ${FONTS.medium}`,
    color: palette.text,
    background: palette.card,
    border: `1px solid ${palette.outline}`,
    borderRadius: RADIUS.tile,
    colorScheme: palette.isDark ? 'dark' : 'light',
  };

  function finish() {
    onClose();
    if (/^(19[7-9]|20\d)\d-/.test(date)) onPick(date);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Scroller>
        <input
          type="date"
          aria-label="Day"
          value={date}
          onChange={({ target }) => setDate(target.value)}
          style={style}
        />
        <Button label="Done" onPress={finish} />
      </Scroller>
    </Sheet>
  );
}
