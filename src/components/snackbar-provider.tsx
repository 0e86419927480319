import { createContext, use, useCallback, useState, type ReactNode } from 'react';
import { Snackbar } from 'react-native-paper';
import { COLUMN_WIDTH, radii } from '../theme/tokens';
import { Text } from './text';

const DURATION_MS = 3_500;
// The offset clears the tab bar and page footers. Touches pass through, so a message never blocks the next tap.
const WRAPPER_STYLE = { bottom: 80, alignItems: 'center', pointerEvents: 'none' } as const;
const SNACKBAR_STYLE = { borderRadius: radii.button, maxWidth: COLUMN_WIDTH };

const SnackbarContext = createContext<((text: string) => void) | null>(null);

/** Returns a function that shows a transient confirmation. Errors belong in a `Notice`, which does not time out. */
export function useSnackbar() {
  const showSnackbar = use(SnackbarContext);
  if (!showSnackbar) throw new Error('useSnackbar() requires a SnackbarProvider ancestor');
  return showSnackbar;
}

export function SnackbarProvider({ children }: { children: ReactNode }) {
  const [message, setMessage] = useState<{ key: number; text: string } | null>(null);
  const showSnackbar = useCallback(
    (text: string) => setMessage((previous) => ({ key: (previous?.key ?? 0) + 1, text })),
    [],
  );

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      {message && (
        <Snackbar
          key={message.key}
          visible
          duration={DURATION_MS}
          onDismiss={() => setMessage(null)}
          wrapperStyle={WRAPPER_STYLE}
          style={SNACKBAR_STYLE}
        >
          <Text variant="label" tone="inverse">
            {message.text}
          </Text>
        </Snackbar>
      )}
    </SnackbarContext>
  );
}
