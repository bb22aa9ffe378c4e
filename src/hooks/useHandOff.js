import { useDispatch } from 'react-redux';
import { toastShown } from '../store/session.js';
import { useServices } from './useServices.js';

/** Hands something to another app, and says what to do instead when none takes it. */
export function useHandOff() {
  const dispatch = useDispatch();
  const { links, calendar, sharing } = useServices();
  const orSay = (attempt, message) => attempt.catch(() => dispatch(toastShown(message)));
  return {
    call: (number) =>
      orSay(links.call(number), `This device can’t make the call. Dial ${number} on any phone.`),
    openInMaps: (spot) =>
      orSay(links.openInMaps(spot), `No maps app opened. The position is ${spot.lat}, ${spot.lon}.`),
    addToCalendar: (event) =>
      orSay(
        calendar.add(event),
        'The calendar didn’t open. Check Onefarer’s access in your phone’s settings.',
      ),
    shareFile: (file) => orSay(sharing.shareFile(file), 'The file couldn’t be shared. Try again.'),
    manageSubscriptions: () =>
      orSay(links.manageSubscriptions(), 'Open Subscriptions in your phone’s store app.'),
  };
}
