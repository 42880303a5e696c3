import { TabScreen } from "@/components/ui/screen";

export default function SettingsTab() {
  return <TabScreen title="Settings">{null}</TabScreen>;
}
