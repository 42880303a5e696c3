import { TabScreen } from "@/components/ui/screen";

export default function RecentsTab() {
  return <TabScreen title="Recents">{null}</TabScreen>;
}
