/** SQL statements, one a string: the phone's driver ignores any after the first. */
export type Migration = readonly string[];
