import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { createSetList } from '@/lib/setLists/repository';

import { useWrite } from './useWrite';

/** Returns a function that creates a set list and opens it. A double tap creates one. */
export function useAddSetList(): () => void {
  const write = useWrite();
  const isOpening = useRef(false);
  useFocusEffect(
    useCallback(() => {
      isOpening.current = false;
    }, []),
  );

  return () => {
    if (isOpening.current) return;
    write(createSetList, (id) => {
      isOpening.current = true;
      router.navigate(`/set-lists/${id}`);
    });
  };
}
