import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { startTransition, useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { CrashBoundary } from '../components/CrashBoundary.js';
import { Page } from '../components/Page.js';
import { TabDock } from '../components/TabDock.js';
import { ROUTES } from '../constants/routes.js';
import { EssentialsScreen } from '../screens/EssentialsScreen.js';
import { CityMapScreen } from '../screens/CityMapScreen.js';
import { MeetupsScreen } from '../screens/MeetupsScreen.js';
import { CityBar } from '../screens/sections/CityBar.js';
import { CityGate } from '../screens/sections/gates.js';
import { ShortlistScreen } from '../screens/ShortlistScreen.js';
import { selectCityId } from '../store/preferences.js';

const Tabs = createBottomTabNavigator();

const WARM_UP_MS = 500;

const TABS = [
  { name: ROUTES.shortlist, icon: 'view-agenda', screen: () => ShortlistScreen },
  { name: ROUTES.map, icon: 'map', screen: () => CityMapScreen },
  { name: ROUTES.meetups, icon: 'account-group', screen: () => MeetupsScreen },
  { name: ROUTES.essentials, icon: 'information', screen: () => EssentialsScreen },
];

function renderDock({ state, navigation }) {
  function select(index) {
    const { key, name } = state.routes[index];
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }
  return <TabDock tabs={TABS} index={state.index} onSelect={select} />;
}

export function CityTabs() {
  const cityId = useSelector(selectCityId);

  // The other tabs are drawn in the background once the Shortlist is up, so a first tap on one is as quick as a second.
  const [lazy, setLazy] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setLazy(false)), WARM_UP_MS);
    return () => clearTimeout(timer);
  }, []);

  // A boundary a tab, so that the emergency numbers stay in reach whatever else breaks.
  const frameTab = ({ navigation, children }) => (
    <CrashBoundary onLeave={() => navigation.navigate(ROUTES.cities)}>
      <CityGate cityId={cityId}>{children}</CityGate>
    </CrashBoundary>
  );

  return (
    <Page>
      <CityBar />
      <Tabs.Navigator
        tabBar={renderDock}
        screenLayout={frameTab}
        screenOptions={{ headerShown: false, lazy }}
      >
        {TABS.map(({ name, screen }) => (
          <Tabs.Screen key={name} name={name} getComponent={screen} />
        ))}
      </Tabs.Navigator>
    </Page>
  );
}
