/** Sends `text` and Enter to the app's hidden input, as a scanner with string output does. */
export function simulateScan(text: string) {
  const input = document.querySelector<HTMLTextAreaElement>('[data-testid="scan-input"]');
  if (!input) return;
  input.focus();
  input.setRangeText(text, input.value.length, input.value.length, 'end');
  input.dispatchEvent(new InputEvent('input', { bubbles: true }));
  input.dispatchEvent(new KeyboardEvent('keydown', { key: 'Enter', bubbles: true, cancelable: true }));
}
