/** Lets a tap or a frame through, between two slices of long work. */
export const pause = () => new Promise<void>((resolve) => setTimeout(resolve, 0));
