import { Tabs } from 'expo-router/js-tabs';
import { useNavigationState } from 'expo-router/react-navigation';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement, ReactNode } from 'react';
import { TabBar } from '../../components/tab-bar';
import { QuerySubscriptionContext } from '../../queries/use-database-query';

const TABS = [
  { name: 'index', title: 'Overview', TabIcon: LayoutGrid },
  { name: 'timeline', title: 'Timeline', TabIcon: CalendarDays },
  { name: 'insights', title: 'Insights', TabIcon: ChartColumn },
  { name: 'search', title: 'Search', TabIcon: Search },
  { name: 'settings', title: 'Settings', TabIcon: Settings },
];

type TabContentProps = { routeKey: string; children: ReactNode };

/** Only the selected tab refetches after a write. It also does so under a sheet, where it is visible but not focused. */
function TabContent({ routeKey, children }: TabContentProps): ReactElement {
  const isSelected = useNavigationState(
    (state) => state.routes[state.index]?.key === routeKey,
  );
  return (
    <QuerySubscriptionContext value={isSelected}>
      {children}
    </QuerySubscriptionContext>
  );
}

export function TabsLayout(): ReactElement {
  return (
    <Tabs
      // With no tab history, `router.canGoBack()` means that a screen is open above the tabs.
      backBehavior="none"
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <TabContent routeKey={route.key}>{children}</TabContent>
      )}
    >
      {TABS.map(({ name, title, TabIcon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarIcon: ({ color, size }) => (
              <TabIcon color={color} size={size} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
