import { useLocalSearchParams } from "expo-router";

import { PostCallScreen } from "@/components/post-call/post-call-screen";

export default function PostCallRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PostCallScreen key={id} callId={id} />;
}
