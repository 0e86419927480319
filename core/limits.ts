/** Stated limits, each well above real use. The handheld and the server refuse the same things. */
export const LIMITS = {
  scanLength: 1_000,
  entriesPerPosting: 10_000,
  postingBodyBytes: 16 * 1024 * 1024,
  bodyBytes: 64 * 1024,
  passwordLength: { min: 10, max: 200 },
} as const;
