import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider, useDispatch, useSelector } from 'react-redux';
import { FailedState } from './components/BlankState.js';
import { Toast } from './components/overlays/Toast.js';
import { Page } from './components/Page.js';
import { Themed } from './components/Themed.js';
import { useAppFonts } from './hooks/useAppFonts.js';
import { ServicesContext } from './hooks/useServices.js';
import { RootStack } from './navigation/RootStack.js';
import { selectSignOuts } from './store/account.js';
import { createStore } from './store/index.js';
import { launch, startBackgroundWork } from './store/launch.js';
import { selectAppearance } from './store/preferences.js';
import { selectLaunch, selectToast, toastDismissed } from './store/session.js';

// Long enough for the first screen to lay itself out before Firebase is evaluated.
const SETTLE_MS = 150;

function Toasts() {
  const dispatch = useDispatch();
  const toast = useSelector(selectToast);
  if (!toast) return null;
  const { id, message, button } = toast;
  const action = button && { label: button.label, onPress: () => dispatch(button.action) };
  return <Toast key={id} message={message} action={action} onDismiss={() => dispatch(toastDismissed(id))} />;
}

function Running() {
  const dispatch = useDispatch();
  useEffect(() => {
    let stop;
    const timer = setTimeout(() => (stop = dispatch(startBackgroundWork())), SETTLE_MS);
    return () => {
      clearTimeout(timer);
      stop?.();
    };
  }, [dispatch]);
  // A new key drops every screen, with whatever the last user had typed into it.
  return <RootStack key={useSelector(selectSignOuts)} />;
}

function Shell() {
  const dispatch = useDispatch();
  const stage = useSelector(selectLaunch);
  const appearance = useSelector(selectAppearance);
  const canDraw = useAppFonts() && stage !== 'loading';

  useEffect(() => {
    if (canDraw) hideSplash();
  }, [canDraw]);

  if (!canDraw) return null;
  return (
    <Themed appearance={appearance}>
      {stage === 'ready' ? (
        <Running />
      ) : (
        <Page>
          <FailedState
            title="Couldn’t read this phone’s storage"
            reason="Nothing has been erased. Free some space or restart the phone."
            onRetry={() => dispatch(launch())}
          />
        </Page>
      )}
      <Toasts />
    </Themed>
  );
}

/** The whole app. An entry point hands it the `services` of src/services/index.js. */
export function App({ services }) {
  const [store] = useState(() => createStore(services));
  useEffect(() => {
    store.dispatch(launch());
  }, [store]);
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <Shell />
        </SafeAreaProvider>
      </Provider>
    </ServicesContext>
  );
}
