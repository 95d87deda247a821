import type { StoreApi } from 'zustand/vanilla';

/** A store that only its owner can update. Read it with zustand's `useStore`. */
export type ReadonlyStore<State> = Omit<StoreApi<State>, 'setState'>;
