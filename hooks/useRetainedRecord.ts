import { useState } from 'react';

/**
 * Returns the last defined `record`. A screen that deletes its own record keeps showing it while it
 * slides away, instead of flashing the not-found state.
 */
export function useRetainedRecord<Row>(record: Row | undefined): Row | undefined {
  const [retained, setRetained] = useState(record);
  if (record !== undefined && record !== retained) setRetained(record);
  return record ?? retained;
}
