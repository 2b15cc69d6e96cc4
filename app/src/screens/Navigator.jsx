import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ScreenPlace } from '../components/navigation/ScreenPlace';
import { TabBar } from '../components/navigation/TabBar';
import { shieldTaps } from '../stores/feedbackStore';
import { colors } from '../theme';
import * as billing from './billing/routes';
import * as khata from './khata/routes';
import * as reports from './reports/routes';
import * as settings from './settings/routes';
import * as stock from './stock/routes';

const AREAS = { Khata: khata, Bill: billing, Stock: stock, Reports: reports, Settings: settings };

const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };
const OWN_HEADERS = { headerShown: false };

function Home() {
  return (
    <Tabs.Navigator
      screenOptions={OWN_HEADERS}
      screenLayout={({ children }) => <ScreenPlace aboveTabs>{children}</ScreenPlace>}
      tabBar={(props) => <TabBar {...props} />}
    >
      {Object.entries(AREAS).map(([name, area]) => (
        <Tabs.Screen key={name} name={name} component={area.tabScreen} />
      ))}
    </Tabs.Navigator>
  );
}

/** The signed-in app: five tabs, and each area's further screens stacked above them. */
export function Navigator() {
  return (
    <NavigationContainer
      theme={THEME}
      documentTitle={{ enabled: false }}
      onStateChange={shieldTaps}
    >
      <Stack.Navigator
        screenOptions={OWN_HEADERS}
        screenLayout={({ children }) => <ScreenPlace>{children}</ScreenPlace>}
      >
        <Stack.Screen name="Home" component={Home} />
        {Object.values(AREAS)
          .flatMap((area) => Object.entries(area.stackScreens))
          .map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
