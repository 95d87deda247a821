import type { DialogRequest } from './overlayStore';

export function createRetryDialog(
  title: string,
  message: string,
  retry: () => void,
): DialogRequest {
  return {
    title,
    message,
    actions: [{ label: 'Retry', variant: 'primary', onPress: retry }, { label: 'Not now' }],
  };
}

export function createWriteFailureDialog(
  error: unknown,
  retry: () => void,
  title = 'Couldn’t save that',
): DialogRequest {
  const cause = /disk is full/i.test(String(error))
    ? 'This phone is out of storage. Free up some space, then try again.'
    : 'This phone’s storage didn’t accept the change. Try again.';
  return createRetryDialog(title, `${cause} Nothing was changed.`, retry);
}
