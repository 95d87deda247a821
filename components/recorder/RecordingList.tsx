export function RecordingList(_props: { showId: string }): null {
  return null;
}
