// Each gate draws its children once what they need is in hand, and a loading, failed or locked state until then.
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { BlankState, FailedState } from '../../components/BlankState.js';
import { Button } from '../../components/Button.js';
import { LoadingCards } from '../../components/LoadingCards.js';
import { Page, TopBar } from '../../components/Page.js';
import { ROUTES } from '../../constants/routes.js';
import {
  cityKey,
  INDEX_KEY,
  selectCitiesById,
  selectContentOf,
  selectIndex,
  selectIsLocked,
  selectRequest,
} from '../../store/catalogue.js';
import { loadCity, loadIndex } from '../../store/cityLoading.js';
import { selectEntitlement } from '../../store/plans.js';
import { openRecords, selectRecordsError, selectRecordsStatus } from '../../store/records.js';

export const Waiting = ({ what, error, onRetry }) =>
  error ? (
    <FailedState title={`Couldn’t load ${what}`} reason={error} onRetry={onRetry} />
  ) : (
    <LoadingCards label={`Loading ${what}`} />
  );

export function IndexGate({ what, children }) {
  const dispatch = useDispatch();
  const { cities } = useSelector(selectIndex);
  const { error } = useSelector((state) => selectRequest(state, INDEX_KEY));
  return cities.length ? (
    children
  ) : (
    <Waiting what={what} error={error} onRetry={() => dispatch(loadIndex())} />
  );
}

export function CityGate({ cityId, children }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const city = useSelector(selectCitiesById)[cityId];
  const locked = useSelector((state) => selectIsLocked(state, cityId));
  const loaded = useSelector((state) => Boolean(selectContentOf(state, cityId)));
  const error = useSelector((state) => selectRequest(state, cityKey(cityId)).error);
  const hadWanderer = useSelector((state) => Boolean(selectEntitlement(state).wanderer));
  const wanted = Boolean(city) && !locked && !loaded;
  const chooseAnother = { label: 'Choose another city', onPress: () => navigation.navigate(ROUTES.cities) };

  useEffect(() => {
    if (wanted) dispatch(loadCity(cityId));
  }, [cityId, dispatch, wanted]);

  if (!city)
    return (
      <BlankState
        drawing="signpost"
        title="This city isn’t listed now"
        reason="Your saves and journal entries from it are kept."
        action={chooseAnother}
      />
    );
  if (locked) {
    const seePlans = () => navigation.navigate(ROUTES.plans, { plan: 'wanderer', subject: city.name });
    return (
      <BlankState
        drawing="lock"
        title={`${city.name} needs Wanderer`}
        reason={`${hadWanderer ? 'Your plan has run out. If it has renewed, it opens again when you’re online. ' : ''}Your saves, budget and journal are all still here.`}
        action={{ label: 'See plans', kind: 'paid', onPress: seePlans }}
      >
        <Button kind="quiet" {...chooseAnother} />
      </BlankState>
    );
  }
  return loaded ? (
    children
  ) : (
    <Waiting what={city.name} error={error} onRetry={() => dispatch(loadCity(cityId))} />
  );
}

/** Its children are a whole screen. */
export function RecordsGate({ children }) {
  const dispatch = useDispatch();
  const status = useSelector(selectRecordsStatus);
  const error = useSelector(selectRecordsError);
  if (status === 'ready') return children;
  return (
    <Page>
      <TopBar />
      <Waiting what="your records" error={error} onRetry={() => dispatch(openRecords())} />
    </Page>
  );
}
