import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { MailFallback } from '@/hooks/useMail';

/** It stays open after a share, because the share sheet takes one file at a time. */
export function NoMailSheet({ files, shareFile, close }: MailFallback): ReactNode {
  return (
    <Sheet title="No mail app set up on this device." onClose={close}>
      <AppText color="onSurfaceVariant">Save or share with another app instead.</AppText>
      {files.map((file) => (
        <Button
          key={file.name}
          label={`Share ${file.name}`}
          icon="export-variant"
          variant="tonal"
          onPress={() => shareFile(file)}
        />
      ))}
    </Sheet>
  );
}
