import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";

const NEAR_DAYS: Record<number, string> = { [-1]: "Yesterday", 0: "Today", 1: "Tomorrow" };

export interface TimeStyle {
  locale: string;
  /** Null leaves it to the locale. */
  uses24HourClock: boolean | null;
}

/** Dates and times in the phone's locale and clock style. */
export function createFormats({ locale, uses24HourClock }: TimeStyle) {
  // A formatter is slow to make, so each is made when first used.
  function formatter(options: Intl.DateTimeFormatOptions) {
    let format: Intl.DateTimeFormat | undefined;
    return (date: Date) => (format ??= new Intl.DateTimeFormat(locale, options)).format(date);
  }

  const hourCycle = uses24HourClock === null ? undefined : uses24HourClock ? "h23" : "h12";
  const time = formatter({ hour: "numeric", minute: "2-digit", hourCycle });
  const dayThisYear = formatter({ weekday: "short", day: "numeric", month: "short" });
  const dayWithYear = formatter({ day: "numeric", month: "short", year: "numeric" });

  function day(date: Date, now: Date): string {
    const near = NEAR_DAYS[differenceInCalendarDays(date, now)];
    return near ?? (date.getFullYear() === now.getFullYear() ? dayThisYear(date) : dayWithYear(date));
  }

  return {
    /** "3:00 PM" */
    time,
    /** "Tomorrow", "Mon, Jan 11" */
    day,
    /** "Tomorrow, 3:00 PM" */
    moment: (date: Date, now: Date) => `${day(date, now)}, ${time(date)}`,
    /** "Mon" */
    weekday: formatter({ weekday: "short" }),
    /** "January 2027" */
    month: formatter({ month: "long", year: "numeric" }),
    /** "Monday, January 11, 2027" */
    fullDate: formatter({ weekday: "long", day: "numeric", month: "long", year: "numeric" }),
  };
}
