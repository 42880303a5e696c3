export const clock = {
  now: (): Date => new Date(),
  /** Android's clock runs evenly. Only the simulated one jumps. */
  onJump:
    (_listener: () => void): (() => void) =>
    () => {},
};
