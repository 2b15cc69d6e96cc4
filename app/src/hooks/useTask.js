import { useRef, useState } from 'react';

/**
 * Runs an async action one at a time, so a double tap does it once. Gives `run`, which never
 * rejects, `busy`, and the `error` of the last try.
 */
export function useTask(action) {
  const running = useRef(false);
  const [state, setState] = useState({ busy: false, error: null });

  async function run(...args) {
    if (running.current) return;
    running.current = true;
    setState({ busy: true, error: null });
    let error = null;
    try {
      await action(...args);
    } catch (thrown) {
      error = thrown;
    }
    running.current = false;
    setState({ busy: false, error });
  }

  return { ...state, run };
}
