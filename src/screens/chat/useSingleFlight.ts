import {useRef} from 'react';

/**
 * Ignores calls while `task` is running. A slow phone delivers both presses of a double tap before
 * a form's asynchronous validation ends, and each would queue a message with its own id.
 */
export function useSingleFlight(task: () => Promise<void>): () => Promise<void> {
  const runningTaskRef = useRef<Promise<void>>(undefined);
  return () => {
    runningTaskRef.current ??= task().finally(() => {
      runningTaskRef.current = undefined;
    });
    return runningTaskRef.current;
  };
}
