import { useRef, useState } from 'react';

/** Wraps `onPress` so that presses are ignored until the promise it returns, if any, settles. */
export function useAsyncPress(onPress) {
  // State alone would let through a second press that arrives before the next render.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  async function handlePress() {
    if (isPendingRef.current) return;
    const result = onPress();
    if (typeof result?.then !== 'function') return;

    isPendingRef.current = true;
    setIsPending(true);
    try {
      await result;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { handlePress, isPending };
}
