import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";

import { type Tab, TabBar } from "@/components/ui/TabBar";

const TABS: Tab[] = [
  { routeName: "index", label: "Passes", icon: "credit-card" },
  { routeName: "agenda", label: "Agenda", icon: "calendar" },
  { routeName: "insights", label: "Insights", icon: "bar-chart-2" },
];

export default function TabsLayout(): ReactNode {
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar tabs={TABS} {...props} />}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
