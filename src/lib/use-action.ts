import { useRef, useState } from 'react';
import { describeError } from './describe-error';

/** Runs what a button starts: once at a time, with its busy state and its failure in words. */
export function useAction<Args extends unknown[]>(action: (...args: Args) => unknown) {
  const [state, setState] = useState<{ busy: boolean; error: string | null }>({ busy: false, error: null });
  // A second tap can arrive before the button is drawn as busy.
  const running = useRef(false);

  async function run(...args: Args) {
    if (running.current) return;
    running.current = true;
    setState({ busy: true, error: null });
    try {
      await action(...args);
      setState({ busy: false, error: null });
    } catch (error) {
      setState({ busy: false, error: describeError(error) });
    } finally {
      running.current = false;
    }
  }

  return { ...state, run };
}
