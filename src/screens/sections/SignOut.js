import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Confirm } from '../../components/overlays/Confirm.js';
import { selectUser } from '../../store/account.js';
import { selectRecords, selectUnsynced } from '../../store/records.js';
import { failureShown } from '../../store/session.js';
import { leaveDevice } from '../../store/signIn.js';
import { plural } from '../../utils/text.js';

function question(user, atRisk) {
  if (!user) {
    return {
      title: 'Erase everything on this phone?',
      text: 'Your profile, saved places, trips and journal are kept nowhere else. This can’t be undone.',
      confirmLabel: 'Erase everything',
    };
  }
  if (atRisk) {
    return {
      title: `Lose ${plural(atRisk, 'unsynced change')}?`,
      text: 'Signing out clears this phone, and some edits or drafts haven’t reached your account yet.',
      confirmLabel: 'Sign out anyway',
    };
  }
  return {
    title: 'Sign out?',
    text: 'Your data is cleared from this phone and stays in your account.',
    confirmLabel: 'Sign out',
  };
}

/** Signs out, or erases a guest's data, after asking. `trigger(ask)` draws the control that starts it. */
export function SignOut({ trigger }) {
  const dispatch = useDispatch();
  const [asking, setAsking] = useState(false);
  const user = useSelector(selectUser);
  const atRisk = useSelector(selectUnsynced) + Object.keys(useSelector(selectRecords('drafts'))).length;

  function leave() {
    setAsking(false);
    dispatch(leaveDevice()).catch((error) => dispatch(failureShown(error)));
  }

  return (
    <>
      {trigger(() => setAsking(true))}
      {asking && <Confirm {...question(user, atRisk)} onConfirm={leave} onCancel={() => setAsking(false)} />}
    </>
  );
}
