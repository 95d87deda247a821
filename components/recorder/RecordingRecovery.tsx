export function RecordingRecovery(): null {
  return null;
}
