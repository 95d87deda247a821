import { useOverlays } from '@/contexts/OverlayContext';

type ConfirmDelete = (title: string, message: string, onConfirm: () => void) => void;

export function useConfirmDelete(): ConfirmDelete {
  const { showDialog } = useOverlays();
  return (title, message, onConfirm) =>
    showDialog({
      title,
      message,
      actions: [{ label: 'Delete', variant: 'danger', onPress: onConfirm }, { label: 'Cancel' }],
    });
}
