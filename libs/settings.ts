export const APPEARANCES = ["system", "light", "dark"] as const;

export type Appearance = (typeof APPEARANCES)[number];

export const DEFAULT_REMINDER_TIME = "09:00";
