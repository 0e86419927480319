import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { Snackbar } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import { COLUMN_WIDTH, radii } from '../theme/tokens';
import { Text } from './text';

const DURATION_MS = 3_500;
// The offset clears the tab bar and page footers. Touches pass through, so a message never blocks the next tap.
const WRAPPER_STYLE = { bottom: 80, alignItems: 'center', pointerEvents: 'none' } as const;
const SNACKBAR_STYLE = { borderRadius: radii.button, maxWidth: COLUMN_WIDTH };

export const snackbarSlice = createSlice({
  name: 'snackbar',
  initialState: null as { key: number; text: string } | null,
  reducers: {
    // A new key remounts the Snackbar, which restarts its timeout.
    showMessage: (message, action: PayloadAction<string>) => ({ key: (message?.key ?? 0) + 1, text: action.payload }),
    hideMessage: () => null,
  },
});

/** Returns a function that shows a transient confirmation. Errors belong in a `Notice`, which does not time out. */
export function useSnackbar() {
  const dispatch = useDispatch();
  return function showSnackbar(text: string) {
    dispatch(snackbarSlice.actions.showMessage(text));
  };
}

/** Mounted once, above the screens and below the sheets. */
export function SnackbarHost() {
  const dispatch = useDispatch();
  const message = useSelector(snackbarSlice.selectSlice);
  if (!message) return null;
  return (
    <Snackbar
      key={message.key}
      visible
      duration={DURATION_MS}
      onDismiss={() => dispatch(snackbarSlice.actions.hideMessage())}
      wrapperStyle={WRAPPER_STYLE}
      style={SNACKBAR_STYLE}
    >
      <Text variant="label" tone="inverse">
        {message.text}
      </Text>
    </Snackbar>
  );
}
