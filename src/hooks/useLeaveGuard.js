import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

/** Holds a screen with unsaved changes until the user says to `stay` or `leave`. */
export function useLeaveGuard(hasChanges) {
  const navigation = useNavigation();
  const released = useRef(false);
  const [heldAction, setHeldAction] = useState(null);

  usePreventRemove(hasChanges, ({ data }) =>
    released.current ? navigation.dispatch(data.action) : setHeldAction(data.action),
  );

  return {
    asking: Boolean(heldAction),
    stay: () => setHeldAction(null),
    leave() {
      released.current = true;
      if (heldAction) navigation.dispatch(heldAction);
      else navigation.goBack();
    },
  };
}
