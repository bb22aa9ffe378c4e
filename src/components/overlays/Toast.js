import { Snackbar } from 'react-native-paper';
import { RADIUS } from '../../constants/scales.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useBottomRoom } from '../../hooks/useBottomRoom.js';

export function Toast({ message, action, onDismiss }) {
  const { aboveTabs } = useBottomRoom();
  useAnnouncement(message);
  return (
    <Snackbar
      visible
      action={action}
      duration={action ? 8000 : 5000}
      onDismiss={onDismiss}
      wrapperStyle={{ paddingBottom: aboveTabs - 12 }}
      style={{ borderRadius: RADIUS.tile }}
    >
      {message}
    </Snackbar>
  );
}
