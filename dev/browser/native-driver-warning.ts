const WARNING_PREFIX = 'Animated: `useNativeDriver` is not supported';

/** Paper's Snackbar always requests the native animation driver, which exists on a phone but not in a browser. */
export function ignoreNativeDriverWarning() {
  const logWarning = console.warn;
  console.warn = (...values: unknown[]) => {
    if (!String(values[0]).startsWith(WARNING_PREFIX)) logWarning(...values);
  };
}
