import { useRef, useState } from 'react';

/**
 * Returns `progress` (`{activity, ratio}`, or null when idle) and `runTask(activity, task)`, which
 * does nothing while another task runs. `task` receives `reportProgress(ratio)`, and awaits it to
 * let the screen paint.
 */
export function useProgressTask() {
  const [progress, setProgress] = useState(null);
  const isRunningRef = useRef(false);

  async function runTask(activity, task) {
    if (isRunningRef.current) return;

    function reportProgress(ratio) {
      setProgress({ activity, ratio });
      return new Promise((resolve) => setTimeout(resolve, 0));
    }

    isRunningRef.current = true;
    try {
      await reportProgress(0);
      await task(reportProgress);
    } finally {
      isRunningRef.current = false;
      setProgress(null);
    }
  }

  return { progress, runTask };
}
