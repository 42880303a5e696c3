import { useLocalSearchParams } from "expo-router";

import { CallPage } from "@/components/post-call/call-page";

export default function CallRoute() {
  const { id, remind } = useLocalSearchParams<{ id: string; remind?: string }>();
  return <CallPage key={id} callId={id} remind={remind === "1"} />;
}
