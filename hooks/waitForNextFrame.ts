/** Resolves once the current frame is drawn, so that it shows before the thread is next blocked. */
export function waitForNextFrame(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}
