import { TabScreen } from "@/components/ui/screen";

export default function DialerTab() {
  return <TabScreen title="Dialer">{null}</TabScreen>;
}
