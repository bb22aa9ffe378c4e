import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { CrashBoundary } from '../components/CrashBoundary.js';
import { ROUTES } from '../constants/routes.js';
import { usePalette } from '../hooks/theme.js';
import { AboutScreen } from '../screens/AboutScreen.js';
import { BudgetScreen } from '../screens/BudgetScreen.js';
import { CitiesScreen } from '../screens/CitiesScreen.js';
import { ConvertScreen } from '../screens/ConvertScreen.js';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen.js';
import { EntryScreen } from '../screens/EntryScreen.js';
import { ExpenseScreen } from '../screens/ExpenseScreen.js';
import { JournalScreen } from '../screens/JournalScreen.js';
import { MeetupScreen } from '../screens/MeetupScreen.js';
import { PlaceScreen } from '../screens/PlaceScreen.js';
import { PlansScreen } from '../screens/PlansScreen.js';
import { QuizScreen } from '../screens/QuizScreen.js';
import { SavedScreen } from '../screens/SavedScreen.js';
import { RecordsGate } from '../screens/sections/gates.js';
import { PreferencesScreen } from '../screens/PreferencesScreen.js';
import { ShowCardScreen } from '../screens/ShowCardScreen.js';
import { SignInScreen } from '../screens/SignInScreen.js';
import { TripScreen } from '../screens/TripScreen.js';
import { WelcomeScreen } from '../screens/WelcomeScreen.js';
import { selectIsSignedIn, selectUser } from '../store/account.js';
import { selectCity } from '../store/catalogue.js';
import { selectProfile } from '../store/records.js';
import { CityTabs } from './CityTabs.js';

const Stack = createNativeStackNavigator();

// Each screen is named inside a function, so that its code is evaluated only when it first opens.
const WITH_PROFILE = {
  [ROUTES.cities]: () => CitiesScreen,
  [ROUTES.city]: () => CityTabs,
  [ROUTES.place]: () => PlaceScreen,
  [ROUTES.meetup]: () => MeetupScreen,
  [ROUTES.showCard]: () => ShowCardScreen,
  [ROUTES.about]: () => AboutScreen,
};

const WITH_RECORDS = {
  [ROUTES.saved]: () => SavedScreen,
  [ROUTES.budget]: () => BudgetScreen,
  [ROUTES.expense]: () => ExpenseScreen,
  [ROUTES.convert]: () => ConvertScreen,
  [ROUTES.trip]: () => TripScreen,
  [ROUTES.journal]: () => JournalScreen,
  [ROUTES.entry]: () => EntryScreen,
  [ROUTES.settings]: () => PreferencesScreen,
  [ROUTES.deleteAccount]: () => DeleteAccountScreen,
};

function frameScreen({ navigation, route, children }) {
  const leave = () =>
    navigation.canGoBack()
      ? navigation.goBack()
      : navigation.reset({ index: 0, routes: [{ name: navigation.getState().routeNames[0] }] });
  return (
    <CrashBoundary onLeave={leave}>
      {route.name in WITH_RECORDS ? <RecordsGate>{children}</RecordsGate> : children}
    </CrashBoundary>
  );
}

/** Which screens exist follows from the state, so signing in or out and finishing the quiz need no navigation. */
export function RootStack() {
  const palette = usePalette();
  const hasProfile = useSelector((state) => Boolean(selectProfile(state)));
  const hasCity = useSelector((state) => Boolean(selectCity(state)));
  const isGuest = !useSelector(selectUser);
  const isSignedIn = useSelector(selectIsSignedIn);
  const stage = hasProfile ? 'travelling' : 'starting';
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: palette.isDark,
      colors: { ...DefaultTheme.colors, background: palette.page },
    }),
    [palette],
  );

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        initialRouteName={hasProfile && hasCity ? ROUTES.city : undefined}
        screenLayout={frameScreen}
        screenOptions={{ headerShown: false }}
      >
        {hasProfile &&
          Object.entries({ ...WITH_PROFILE, ...WITH_RECORDS }).map(([name, screen]) => (
            <Stack.Screen key={name} name={name} getComponent={screen} />
          ))}
        {!hasProfile && isGuest && <Stack.Screen name={ROUTES.welcome} getComponent={() => WelcomeScreen} />}
        <Stack.Group navigationKey={stage}>
          <Stack.Screen name={ROUTES.quiz} getComponent={() => QuizScreen} />
          <Stack.Screen name={ROUTES.plans} getComponent={() => PlansScreen} />
          {!isSignedIn && <Stack.Screen name={ROUTES.signIn} getComponent={() => SignInScreen} />}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
