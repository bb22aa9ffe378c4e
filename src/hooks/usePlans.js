import { useFocusEffect, useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ROUTES } from '../constants/routes.js';
import { selectIsSignedIn } from '../store/account.js';
import { buyPlan, restorePurchases, selectHolds } from '../store/plans.js';
import { selectOnline, toastShown } from '../store/session.js';
import { filterToggled } from '../store/tonight.js';
import { describeFailure } from '../utils/failures.js';
import { describePurchase, describeRestore } from '../utils/planOffers.js';
import { useAction } from './useAction.js';
import { useOpenCity } from './useOpenCity.js';
import { useServices } from './useServices.js';

const NO_STORE = 'The store can’t be reached. Check your connection and try again.';

function useProducts() {
  const { canSell, billingFor } = useServices();
  const online = useSelector(selectOnline);
  const [state, setState] = useState({ products: [] });
  const reload = useCallback(() => {
    if (!canSell || !online) return;
    billingFor()
      .getProducts()
      .then(
        (products) => setState({ products, failed: !products.length }),
        () => setState({ products: [], failed: true }),
      );
  }, [billingFor, canSell, online]);
  useFocusEffect(reload);
  return {
    canSell,
    reload,
    products: online ? state.products : [],
    productsError: canSell && (state.failed || !online) ? NO_STORE : null,
  };
}

/** Buying and restoring. `wanted` is the lock that led here, to which a purchase goes on. */
export function usePlans(wanted) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const openCity = useOpenCity();
  const isSignedIn = useSelector(selectIsSignedIn);
  const [attempt, setAttempt] = useState({});

  const holdsWanted = useSelector((state) => selectHolds(state, wanted.plan));
  const holdsTried = useSelector((state) => selectHolds(state, attempt.button));
  const isFocused = useIsFocused();

  // However the plan arrives: bought, restored, approved later, or with a sign-in.
  const goOn = useEffectEvent(() => {
    dispatch(toastShown(describePurchase('active', wanted.plan).text));
    if (wanted.interestId) dispatch(filterToggled({ name: 'interestIds', id: wanted.interestId }));
    if (wanted.cityId) openCity(wanted.cityId);
    else navigation.goBack();
  });
  useEffect(() => {
    if (holdsWanted && isFocused) goOn();
  }, [holdsWanted, isFocused]);

  const { busy, error, run } = useAction(
    async (button, work) => {
      if (!isSignedIn)
        return navigation.navigate(ROUTES.signIn, { mode: button === 'restore' ? 'signIn' : 'create' });
      setAttempt({ button });
      return setAttempt({ button, result: await work() });
    },
    (failure) => describeFailure(failure, NO_STORE),
  );

  return {
    ...useProducts(),
    isSignedIn,
    error,
    result: holdsTried ? describePurchase('active', attempt.button) : attempt.result,
    busyWith: busy && attempt.button,
    buy: (plan) => run(plan, async () => describePurchase(await dispatch(buyPlan(plan)), plan)),
    restore: () => run('restore', async () => describeRestore(await dispatch(restorePurchases()))),
  };
}
