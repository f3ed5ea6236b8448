/** Options of every timestamp column: instants are stored with their time zone. */
export const INSTANT = { withTimezone: true, precision: 3 } as const;
