export function useRecordingCleanup(): (showId: string) => () => void {
  return () => () => undefined;
}
