import { useRef, useState } from 'react';
import { describeFailure } from '../utils/failures.js';

/** Runs `work` for a button: never twice at once, and with a failure turned into words. */
export function useAction(work, describe = describeFailure) {
  const running = useRef(false);
  const [state, setState] = useState({ busy: false, error: null });

  async function run(...args) {
    if (running.current) return;
    running.current = true;
    setState({ busy: true, error: null });
    try {
      await work(...args);
      setState({ busy: false, error: null });
    } catch (error) {
      setState({ busy: false, error: describe(error) });
    }
    running.current = false;
  }

  return { ...state, run };
}
