import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { TabBar, TABS } from './TabBar';

/** The root navigator. Each further one would add about fifty components that every key and tap has to pass. */
export function AppTabs(): ReactElement {
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false, popToTopOnBlur: true }}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
