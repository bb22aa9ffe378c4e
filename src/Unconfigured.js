import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { BlankState } from './components/BlankState.js';
import { Page } from './components/Page.js';
import { Themed } from './components/Themed.js';
import { useAppFonts } from './hooks/useAppFonts.js';
import { listInWords } from './utils/text.js';

/** Shown in place of the app by a build made without its Firebase settings. */
export function Unconfigured({ missing }) {
  useEffect(() => {
    hideSplash();
  }, []);
  return (
    useAppFonts() && (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Themed>
          <Page>
            <BlankState
              drawing="signpost"
              title="This build has no Firebase settings"
              reason={`Set ${listInWords(missing)}, then build again.`}
            />
          </Page>
        </Themed>
      </SafeAreaProvider>
    )
  );
}
