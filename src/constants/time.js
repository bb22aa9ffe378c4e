export const MINUTE_MS = 60_000;
export const DAY_MIN = 1440;
export const DAY_MS = DAY_MIN * MINUTE_MS;

/** Index 0 is weekday 1. */
export const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
