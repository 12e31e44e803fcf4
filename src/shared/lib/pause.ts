export function pause(ms: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, ms));
}

/** Long enough to get work done, short enough that a tap still feels instant. */
const SLICE_MS = 40;

/**
 * For long loops. Awaiting the returned function on every turn lets the screen
 * draw and hear taps between slices of work.
 */
export function createBreather(): () => Promise<void> {
  let sliceStart = Date.now();
  return async () => {
    if (Date.now() - sliceStart >= SLICE_MS) {
      await pause(0);
      sliceStart = Date.now();
    }
  };
}
