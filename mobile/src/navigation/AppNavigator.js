import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { Suspense, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ErrorBoundary } from '../root/ErrorBoundary';
import { Loading, Screen, TabBar } from '../components';
import { useMe, useMeRefresh } from '../queries/me';
import { useNoticeFeed } from '../queries/notice-feed';
import { useWaiting } from '../queries/waiting';
import { followsLinks } from '../services/host';
import { useTheme } from '../theme';
import { screenMapFor } from './screen-map';

const Stack = createStackNavigator();
const Tabs = createBottomTabNavigator();

// Without the flex, a card on the web grows with its content and nothing scrolls.
const STACK_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

// On the web a covered tab only lies behind the open one, where the Tab key would still reach it.
const COVERED = Platform.select({ web: { visibility: 'hidden' } });

// Not `isFocused()`, which is also false under a stack screen, and is not asked again when that screen closes.
function tabOptions({ navigation, route }) {
  const { routes, index } = navigation.getState();
  return { headerShown: false, sceneStyle: routes[index].key === route.key ? null : COVERED };
}

/** The signed-in user's role picks the screens. */
export function AppNavigator() {
  const { t } = useTranslation();
  const theme = useNavigationTheme();
  const role = useMe()?.role ?? 'visitor';
  const { tabs, stack, companions, linking } = useMemo(() => screenMapFor(role), [role]);
  const signedIn = role !== 'visitor';

  return (
    <NavigationContainer
      key={role}
      theme={theme}
      linking={{ ...linking, enabled: followsLinks }}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      {signedIn ? <AccountServices /> : null}
      <Stack.Navigator
        initialRouteName={signedIn ? 'Tabs' : 'SignIn'}
        screenOptions={STACK_OPTIONS}
        screenLayout={GuardedScreen}
      >
        {tabs.length > 0 ? <Stack.Screen name="Tabs">{() => <RoleTabs tabs={tabs} />}</Stack.Screen> : null}
        {stack.map(({ name, screen }) => (
          <Stack.Screen key={name} name={name} component={screen} />
        ))}
      </Stack.Navigator>
      {companions.map(({ component: Companion }, index) => (
        <Suspense key={index}>
          <Companion />
        </Suspense>
      ))}
    </NavigationContainer>
  );
}

/** What runs for as long as someone is signed in, whichever screen shows. */
function AccountServices() {
  useMeRefresh();
  useNoticeFeed();
  return null;
}

function RoleTabs({ tabs }) {
  const { t } = useTranslation();
  const hasCity = Boolean(useMe()?.cityId);
  const waiting = useWaiting();
  const openInstead = (name) => (screen) => ({
    tabPress(event) {
      event.preventDefault();
      // Nothing can be booked until a served city is chosen.
      screen.navigation.navigate(hasCity ? name : 'CityCheck');
    },
  });

  return (
    <Tabs.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={tabOptions} screenLayout={GuardedScreen}>
      {tabs.map(({ name, screen = NoScreen, icon, activeIcon, opens, counts }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={screen}
          options={{
            title: t(`common.tabs.${name}`),
            icon,
            activeIcon,
            raised: Boolean(opens),
            tabBarBadge: waiting[counts],
          }}
          listeners={opens && openInstead(opens)}
        />
      ))}
    </Tabs.Navigator>
  );
}

const NoScreen = () => null;

function GuardedScreen({ children }) {
  const loading = (
    <Screen center>
      <Loading />
    </Screen>
  );
  return (
    <ErrorBoundary>
      <Suspense fallback={loading}>{children}</Suspense>
    </ErrorBoundary>
  );
}

function useNavigationTheme() {
  const { colors, dark } = useTheme();
  return useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.page, card: colors.card, primary: colors.brand } };
  }, [colors, dark]);
}
