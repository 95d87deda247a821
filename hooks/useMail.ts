import { useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { createRetryDialog } from '@/lib/overlays/retryDialog';
import type { MailMessage, TextFile } from '@/lib/services/sharing';

import { useTasks } from './useTasks';

export const SHARING_FAILURE_MESSAGE =
  'Check that this phone has free storage, then try again. Your material is unchanged.';

export interface MailFallback {
  /** The attachments of a message for which there is no mail app. */
  files: TextFile[];
  shareFile(file: TextFile): void;
  close(): void;
}

export interface Mail {
  isComposing: boolean;
  composeMail(createMessage: () => MailMessage): void;
  fallback: MailFallback | null;
}

/** Opens the mail composer, or offers the share sheet for the attachments if there is none. */
export function useMail(): Mail {
  const { mail, shareSheet } = useServices();
  const { activeTask, runTask } = useTasks<'compose' | 'share'>();
  const [fallbackFiles, setFallbackFiles] = useState<TextFile[] | null>(null);

  function composeMail(createMessage: () => MailMessage): void {
    runTask(
      'compose',
      async () => {
        const message = createMessage();
        if (await mail.isAvailable()) await mail.compose(message);
        else setFallbackFiles(message.attachments);
      },
      (_error, retry) =>
        createRetryDialog('Couldn’t create the e-mail', SHARING_FAILURE_MESSAGE, retry),
    );
  }

  function shareFile(file: TextFile): void {
    runTask(
      'share',
      () => shareSheet.share(file),
      (_error, retry) =>
        createRetryDialog(`Couldn’t share ${file.name}`, SHARING_FAILURE_MESSAGE, retry),
    );
  }

  return {
    isComposing: activeTask === 'compose',
    composeMail,
    fallback: fallbackFiles && {
      files: fallbackFiles,
      shareFile,
      close: () => setFallbackFiles(null),
    },
  };
}
