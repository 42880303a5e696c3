const twoDigits = (value: number) => String(value).padStart(2, "0");

/** A total as h:mm, to the nearest minute. */
export function hoursAndMinutes(seconds: number): string {
  const minutes = Math.round(seconds / 60);
  return `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`;
}

/** One call's length as m:ss, or h:mm:ss from an hour on. */
export function stopwatch(totalSeconds: number): string {
  const whole = Math.max(0, Math.floor(totalSeconds));
  const minutes = Math.floor(whole / 60);
  return `${minutes < 60 ? minutes : hoursAndMinutes(minutes * 60)}:${twoDigits(whole % 60)}`;
}
