import { Platform, TextInput } from 'react-native';

/** The text field that has the keyboard, if any. React Native for Web knows this call only by its former name. */
export const focusedField = (): unknown =>
  Platform.OS === 'web' ? TextInput.State.currentlyFocusedField() : TextInput.State.currentlyFocusedInput();
