import { useState } from "react";

/** Whether a press is under way inside the view that is given `handlers`. Android sends touches, and a mouse does not. */
export function useThumbDown() {
  const [thumbIsDown, setThumbIsDown] = useState(false);
  const land = () => setThumbIsDown(true);
  // A browser's click comes a moment after the release.
  const lift = () => void setTimeout(() => setThumbIsDown(false), 30);
  const touches = { onTouchStart: land, onTouchEnd: lift, onTouchCancel: lift };
  const mouse = { onPointerDown: land, onPointerUp: lift, onPointerLeave: lift };
  return { thumbIsDown, handlers: { ...touches, ...mouse } };
}
