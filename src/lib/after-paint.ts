import { startTransition, useEffect, useState } from 'react';

/** Runs a task once the next frame is on screen. Gives a function that cancels it. */
export function afterPaint(task: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const frame = requestAnimationFrame(() => (timer = setTimeout(task)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}

/** Follows `value` a frame behind. `useDeferredValue` may catch up before the frame is painted, and so delay it. */
export function useAfterPaint<Value>(value: Value, initial: Value = value): Value {
  const [painted, setPainted] = useState(initial);
  useEffect(() => afterPaint(() => startTransition(() => setPainted(value))), [value]);
  return painted;
}
