import type { Problem, Result } from '@sfr/offline';
import { useCallback, useRef, useState } from 'react';

/**
 * Runs one piece of work at a time and keeps its problem for the screen to show. A second tap while it runs does
 * nothing. `onDone` is called only on success, which for a save means that it is stored.
 */
export const useTask = () => {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<Problem | null>(null);

  const run = useCallback(async <Value>(work: () => Promise<Result<Value>>, onDone?: (value: Value) => void) => {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setProblem(null);
    const result = await work();
    running.current = false;
    setBusy(false);
    if (result.ok) onDone?.(result.value);
    else setProblem(result.error);
  }, []);

  return { run, busy, problem };
};
