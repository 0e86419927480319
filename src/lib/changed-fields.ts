/** Returns the fields of `edited` that differ from `base`. Values are compared by identity. */
export function getChangedFields<Values extends object>(base: Values, edited: Values): Partial<Values> {
  const changedEntries = Object.entries(edited).filter(([name, value]) => value !== base[name as keyof Values]);
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
