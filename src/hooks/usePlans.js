import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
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
  const store = useStore();
  const navigation = useNavigation();
  const openCity = useOpenCity();
  const isSignedIn = useSelector(selectIsSignedIn);
  const [attempt, setAttempt] = useState({});

  function goOn(text) {
    dispatch(toastShown(text));
    if (wanted.interestId) dispatch(filterToggled({ name: 'interestIds', id: wanted.interestId }));
    if (wanted.cityId) openCity(wanted.cityId);
    else navigation.goBack();
  }

  const { busy, error, run } = useAction(
    async (button, work) => {
      if (!isSignedIn)
        return navigation.navigate(ROUTES.signIn, { mode: button === 'restore' ? 'signIn' : 'create' });
      setAttempt({ button });
      const result = await work();
      setAttempt({ button, result });
      return (
        result.succeeded &&
        navigation.isFocused() &&
        selectHolds(store.getState(), wanted.plan) &&
        goOn(result.text)
      );
    },
    (failure) => describeFailure(failure, NO_STORE),
  );

  return {
    ...useProducts(),
    isSignedIn,
    error,
    result: attempt.result,
    busyWith: busy && attempt.button,
    buy: (plan) => run(plan, async () => describePurchase(await dispatch(buyPlan(plan)), plan)),
    restore: () => run('restore', async () => describeRestore(await dispatch(restorePurchases()))),
  };
}
