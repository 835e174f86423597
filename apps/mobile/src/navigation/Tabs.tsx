import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import MapGlyph from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Settings from 'lucide-react-native/icons/settings';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type Glyph } from '../components/Icon';
import { useOpenAlerts } from '../hooks/use-alerts';
import { useCircle } from '../hooks/use-circle';
import { useUnreadBadge } from '../hooks/use-unread-badge';
import { usePalette } from '../theme/palette-context';
import { ALARM_FILL } from '../theme/palettes';
import { FONT, SPACE, TYPE } from '../theme/tokens';
import { ChatRoute } from './chat-routes';
import { MapRoute } from './circle-routes';
import { PlacesRoute } from './places-routes';
import type { TabRoutes } from './routes';
import { SafetyRoute } from './safety-routes';
import { SettingsRoute } from './settings-routes';

const BAR_HEIGHT = 60;
const Tab = createBottomTabNavigator<TabRoutes>();

const ALERT_BADGE: BottomTabNavigationOptions = {
  tabBarBadge: '!',
  tabBarBadgeStyle: {
    fontFamily: FONT.bold,
    backgroundColor: ALARM_FILL.fill,
    color: ALARM_FILL.text,
  },
  tabBarAccessibilityLabel: 'Safety, an alert is on',
};

function withIcon(glyph: Glyph): BottomTabNavigationOptions {
  return { tabBarIcon: ({ color }) => <Icon glyph={glyph} color={color} /> };
}

export function Tabs(): ReactNode {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const unread = useUnreadBadge(useCircle().id);
  const hasAlert = useOpenAlerts().length > 0;
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: TYPE.tag,
        tabBarBadgeStyle: { fontFamily: TYPE.tag.fontFamily, color: palette.onAction },
        tabBarInactiveTintColor: palette.secondary,
        tabBarStyle: { height: BAR_HEIGHT + bottom, paddingTop: SPACE.xs },
      }}
    >
      <Tab.Screen name="Map" component={MapRoute} options={withIcon(MapGlyph)} />
      <Tab.Screen
        name="Chat"
        component={ChatRoute}
        options={{
          ...withIcon(MessageSquare),
          tabBarBadge: unread,
          tabBarAccessibilityLabel: unread && `Chat, ${unread} unread`,
        }}
      />
      <Tab.Screen name="Places" component={PlacesRoute} options={withIcon(MapPin)} />
      <Tab.Screen
        name="Safety"
        component={SafetyRoute}
        options={{ ...withIcon(Shield), ...(hasAlert && ALERT_BADGE) }}
      />
      <Tab.Screen name="Settings" component={SettingsRoute} options={withIcon(Settings)} />
    </Tab.Navigator>
  );
}
