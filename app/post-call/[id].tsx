import { useLocalSearchParams } from "expo-router";

import { DrawnAhead } from "@/components/post-call/drawn-ahead";
import { PostCallScreen } from "@/components/post-call/post-call-screen";

export default function PostCallRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <DrawnAhead key={id} callId={id}>
      <PostCallScreen callId={id} />
    </DrawnAhead>
  );
}
