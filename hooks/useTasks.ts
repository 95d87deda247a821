import { useRef, useState } from 'react';

import { useOverlays } from '@/contexts/OverlayContext';
import type { DialogRequest } from '@/lib/overlays/overlayStore';

import { waitForNextFrame } from './waitForNextFrame';

type DescribeFailure = (error: unknown, retry: () => void) => DialogRequest;

export interface Tasks<Name> {
  /** The task that is running, for showing its progress. */
  activeTask: Name | null;
  /** Does nothing while another task is running. `describeFailure` explains an error. */
  runTask(
    name: Name,
    operation: () => Promise<void> | void,
    describeFailure: DescribeFailure,
  ): void;
}

export type ShowFailure = (request: DialogRequest) => void;

/** Runs slow operations one at a time. `showFailure` defaults to showing a dialog. */
export function useTasks<Name extends string>(showFailure?: ShowFailure): Tasks<Name> {
  const { showDialog } = useOverlays();
  const [activeTask, setActiveTask] = useState<Name | null>(null);
  // The second tap of a double tap arrives before `activeTask` has been rendered.
  const isRunning = useRef(false);

  const runTask: Tasks<Name>['runTask'] = async (name, operation, describeFailure) => {
    if (isRunning.current) return;
    isRunning.current = true;
    setActiveTask(name);
    try {
      await waitForNextFrame();
      await operation();
    } catch (error) {
      const retry = (): void => runTask(name, operation, describeFailure);
      (showFailure ?? showDialog)(describeFailure(error, retry));
    } finally {
      isRunning.current = false;
      setActiveTask(null);
    }
  };

  return { activeTask, runTask };
}
