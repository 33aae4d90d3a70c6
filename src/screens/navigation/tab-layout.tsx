import { Tabs } from 'expo-router/js-tabs';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Gauge from 'lucide-react-native/icons/gauge';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MapIcon from 'lucide-react-native/icons/map';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TYPOGRAPHY } from '../../theme/typography';
import { useColors } from '../../theme/use-colors';

const TAB_BAR_HEIGHT = 58;

const TABS = [
  { name: 'index', title: 'Map', Icon: MapIcon },
  { name: 'tricks', title: 'Tricks', Icon: LayoutGrid },
  { name: 'style', title: 'Style', Icon: Gauge },
  { name: 'progress', title: 'Progress', Icon: TrendingUp },
  { name: 'more', title: 'More', Icon: Ellipsis },
];

export function TabLayout(): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        sceneStyle: { paddingTop: insets.top },
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: TYPOGRAPHY.small,
        // Five scaled labels do not fit the bar. iOS enlarges one on a long press.
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map(({ name, title, Icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ color }) => <Icon size={24} color={color} />,
          }}
        />
      ))}
    </Tabs>
  );
}
