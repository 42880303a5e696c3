/** A toggle button's state, for both TalkBack and the browser. Undefined means that the button does not toggle. */
export function toggleState(on: boolean | undefined) {
  return { accessibilityState: { selected: on }, "aria-pressed": on };
}
