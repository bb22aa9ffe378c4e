import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { usePalette } from '../../hooks/theme.js';
import { localDate, noonOn } from '../../utils/dates.js';
import { Button } from '../Button.js';
import { Sheet } from '../overlays/Sheet.js';
import { Scroller } from '../Page.js';

/** The system's picker: a dialog of its own on Android, and a calendar that needs a frame on iOS. */
export function DatePicker({ title, value, onPick, onClose }) {
  const palette = usePalette();
  const [date, setDate] = useState(() => noonOn(value));
  // Kept from the first render, because Android reopens its dialog whenever a handler changes.
  const [handlers] = useState(() => ({
    onDismiss: onClose,
    onValueChange(_, picked) {
      onClose();
      onPick(localDate(picked));
    },
  }));

  if (Platform.OS === 'android') return <DateTimePicker mode="date" value={date} {...handlers} />;
  return (
    <Sheet title={title} onClose={onClose}>
      <Scroller>
        <DateTimePicker
          mode="date"
          display="inline"
          value={date}
          onValueChange={(_, picked) => setDate(picked)}
          accentColor={palette.accent}
          themeVariant={palette.isDark ? 'dark' : 'light'}
        />
        <Button label="Done" onPress={() => handlers.onValueChange(null, date)} />
      </Scroller>
    </Sheet>
  );
}
