import { useRef, useState } from 'react';

import { problemOf } from '../api/client';

/** Runs `work` for a button: one run at a time, with whether it is `busy` and its last `problem`. */
export function useTask(work) {
  const running = useRef(false);
  const [state, setState] = useState({ busy: false, problem: null });

  async function run(...args) {
    if (running.current) return;
    running.current = true;
    setState({ busy: true, problem: null });
    const problem = await work(...args).then(() => null, problemOf);
    running.current = false;
    setState({ busy: false, problem });
  }

  return { ...state, run };
}
