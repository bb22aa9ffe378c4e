import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { Notice } from '../../components/Notice.js';
import { PLANS } from '../../constants/plans.js';
import { ROUTES } from '../../constants/routes.js';
import { useServices } from '../../hooks/useServices.js';
import { selectNeedsSignIn } from '../../store/account.js';
import { selectCity } from '../../store/catalogue.js';
import { selectMeetupTonight } from '../../store/meetups.js';
import { selectEndingSoon, selectEntitlement } from '../../store/plans.js';
import { positionWanted, selectPositionStatus } from '../../store/position.js';
import { dateText, localDate } from '../../utils/dates.js';

export function MeetupTonightNotice() {
  const navigation = useNavigation();
  const occurrence = useSelector(selectMeetupTonight);
  if (!occurrence) return null;
  const { meetup, date, startTime } = occurrence;
  const onPress = () => navigation.navigate(ROUTES.meetup, { meetupId: meetup.id, date });
  return (
    <Notice
      listed
      tone="social"
      icon="account-group"
      text={`Today at ${startTime}: ${meetup.title}`}
      action={{ label: 'See meetup', onPress }}
    />
  );
}

export function PlanEndingNotices() {
  const navigation = useNavigation();
  const entitlement = useSelector(selectEntitlement);
  return useSelector(selectEndingSoon).map((plan) => (
    <Notice
      key={plan}
      listed
      tone="paid"
      icon="lock-clock"
      text={`${PLANS[plan].name} ends on ${dateText(localDate(entitlement[plan].until), 'EEEE d MMMM')} and won’t renew.`}
      action={{ label: 'Plans', onPress: () => navigation.navigate(ROUTES.plans) }}
    />
  ));
}

export function SignInAgainNotice({ listed }) {
  const navigation = useNavigation();
  return (
    useSelector(selectNeedsSignIn) && (
      <Notice
        listed={listed}
        tone="warn"
        icon="account-alert-outline"
        text="You were signed out. Your data is still on this phone. If you deleted the account, sign out in Settings to clear it."
        action={{ label: 'Sign in again', onPress: () => navigation.navigate(ROUTES.signIn) }}
      />
    )
  );
}

/** Says why there is no walking ring. */
export function LocationNotice() {
  const dispatch = useDispatch();
  const { links } = useServices();
  const city = useSelector(selectCity);
  const locate = () => dispatch(positionWanted({ ask: true }));
  const notice = {
    undetermined: {
      text: 'See what is within a 15-minute walk.',
      action: { label: 'Find me', onPress: locate },
    },
    denied: {
      text: 'Location is off, so walks are hidden.',
      action: { label: 'Settings', spoken: 'Open location settings', onPress: links.openSettings },
    },
    locating: { text: 'Finding where you are…' },
    unavailable: {
      text: 'No position yet, so the map shows the city centre.',
      action: { label: 'Retry', onPress: locate },
    },
    far: { text: `You’re not in ${city.name}, so the map shows its centre.` },
  }[useSelector(selectPositionStatus)];
  return notice ? <Notice listed icon="crosshairs-question" {...notice} /> : null;
}
