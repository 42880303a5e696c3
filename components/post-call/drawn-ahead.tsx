import { useIsFocused } from "@react-navigation/native";
import { Activity, useState, type ReactNode } from "react";
import { useStore } from "zustand";

import { postCallAhead } from "@/runtime/post-call-ahead";

/** A prefetched screen is drawn but runs no effects until it opens, so nothing acts on a note in mid-call. */
export function DrawnAhead({ callId, children }: { callId: string; children: ReactNode }) {
  const inView = useIsFocused();
  const [opened, setOpened] = useState(inView);
  if (inView && !opened) setOpened(true);
  const expected = useStore(postCallAhead, (ahead) => ahead.callId === callId);
  return <Activity mode={opened ? "visible" : "hidden"}>{(opened || expected) && children}</Activity>;
}
