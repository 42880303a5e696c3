import { TabScreen } from "@/components/ui/screen";

export default function TasksTab() {
  return <TabScreen title="Tasks">{null}</TabScreen>;
}
