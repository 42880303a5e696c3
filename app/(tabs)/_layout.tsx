import { Tabs } from "expo-router";

import { Onboarding } from "@/components/onboarding/onboarding";
import { Icon, type IconName } from "@/components/ui/icon";
import { screenLayout } from "@/components/ui/screen-boundary";
import { useTabBarStyle } from "@/components/ui/tab-screen";
import { Text } from "@/components/ui/text";
import { useSetting } from "@/hooks/use-settings";
import { useOverdueCallbackCount } from "@/hooks/use-tasks";
import { useNeutrals, useTone } from "@/hooks/use-theme";

function tab(title: string, icon: IconName, overdue = 0) {
  const count = overdue > 99 ? "99+" : overdue;
  return {
    title,
    tabBarAccessibilityLabel: overdue > 0 ? `${title}, ${count} overdue` : title,
    tabBarIcon: ({ color }: { color: string }) => <Icon name={icon} size={26} color={color} />,
    tabBarLabel: ({ color }: { color: string }) => (
      <>
        <Text maxFontSizeMultiplier={1.2} className="text-[11px] font-semibold leading-[15px]" style={{ color }}>
          {title}
        </Text>
        {/* After the title, so that it reads in the order of the tab's name. */}
        {overdue > 0 && (
          <Text
            allowFontScaling={false}
            className="absolute left-1/2 top-1 ml-1 min-w-[18px] rounded-full bg-error-ink px-1 text-center text-[11px] font-bold leading-[18px] text-surface"
          >
            {count}
          </Text>
        )}
      </>
    ),
  };
}

export default function TabsLayout() {
  const { muted } = useNeutrals();
  const primary = useTone("primary");
  const tabBarStyle = useTabBarStyle();
  const overdue = useOverdueCallbackCount();
  const onboarded = useSetting("onboarded");
  if (!onboarded) return <Onboarding />;
  return (
    <Tabs
      screenLayout={screenLayout}
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: "below-icon",
        tabBarActiveTintColor: primary.ink,
        tabBarInactiveTintColor: muted,
        tabBarStyle,
      }}
    >
      <Tabs.Screen name="index" options={tab("Dialer", "dialpad")} />
      <Tabs.Screen name="recents" options={tab("Recents", "history")} />
      <Tabs.Screen name="contacts" options={tab("Contacts", "people")} />
      <Tabs.Screen name="tasks" options={tab("Tasks", "task-alt", overdue)} />
      <Tabs.Screen name="settings" options={tab("Settings", "settings")} />
    </Tabs>
  );
}
