import { useEffect } from 'react';
import { Keyboard, ScrollView } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { RADIUS, SPACE } from '../../constants/scales.js';
import { themed } from '../../hooks/theme.js';
import { AppText } from '../AppText.js';
import { Button } from '../Button.js';

/** Asks before something that can't be undone. Children are further buttons. */
export function Confirm({
  title,
  text,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
  children,
}) {
  const styles = useStyles();
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <Dialog visible onDismiss={onCancel} style={styles.dialog}>
        <ScrollView role="alertdialog" aria-modal aria-label={title} contentContainerStyle={styles.content}>
          <AppText variant="section" role="heading" aria-level={2}>
            {title}
          </AppText>
          <AppText tone="soft" style={styles.text}>
            {text}
          </AppText>
          {children}
          <Button kind="danger" label={confirmLabel} onPress={onConfirm} />
          <Button kind="quiet" label={cancelLabel} onPress={onCancel} />
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

export const ConfirmLeaving = ({ guard }) =>
  guard.asking && (
    <Confirm
      title="Leave without saving?"
      text="Your changes will be lost."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      onConfirm={guard.leave}
      onCancel={guard.stay}
    />
  );

const useStyles = themed((palette) => ({
  dialog: { maxHeight: '90%', borderRadius: RADIUS.sheet, backgroundColor: palette.raised },
  content: { gap: SPACE.sm, paddingHorizontal: SPACE.form, paddingBottom: SPACE.md },
  text: { marginBottom: SPACE.sm },
}));
