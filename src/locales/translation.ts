import type { en } from './en';

/** The keys that every language must define. */
export type Translation = typeof en;
