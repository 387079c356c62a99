import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { type IconName, TabBar } from '@/design-system';
import { useTranslation } from '@/i18n';
import { usePermission } from '@/store/office-context';

const TABS = [
  { key: 'index', labelKey: 'home.tabs.sell', icon: 'storefront-outline' },
  { key: 'tickets', labelKey: 'home.tabs.tickets', icon: 'ticket-confirmation-outline' },
  { key: 'scan', labelKey: 'home.tabs.scan', icon: 'qrcode-scan' },
  { key: 'more', labelKey: 'home.tabs.more', icon: 'dots-horizontal' },
] as const satisfies readonly { key: string; labelKey: string; icon: IconName }[];

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const canSell = usePermission('sell');
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => (
        <TabBar
          items={TABS.filter(({ key }) => state.routeNames.includes(key)).map((tab) => ({
            ...tab,
            label: t(tab.labelKey),
          }))}
          activeKey={state.routes[state.index]?.name ?? ''}
          onSelect={(routeName) => navigation.navigate(routeName)}
        />
      )}
    >
      <Tabs.Protected guard={canSell}>
        <Tabs.Screen name="index" />
        <Tabs.Screen name="tickets" />
      </Tabs.Protected>
      <Tabs.Screen name="scan" />
      <Tabs.Screen name="more" />
    </Tabs>
  );
}
