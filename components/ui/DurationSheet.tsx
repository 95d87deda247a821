import { useState, type ReactNode } from 'react';

import { useWrite } from '@/hooks/useWrite';
import type { Transaction } from '@/lib/database/transaction';
import { parseDurationInput, toDurationInput } from '@/lib/validation/duration';

import { DurationField } from './DurationField';
import { ModalLayer } from './ModalLayer';
import { SheetPanel } from './Sheet';

interface Props {
  title: string;
  /** The field's label, such as "Target" or "Slot". */
  label: string;
  initialSec: number | null;
  hasPresets?: boolean;
  /** Receives null for 0, which means none. The sheet closes once the transaction has committed. */
  writeDuration: (transaction: Transaction, totalSec: number | null) => void;
  onClose: () => void;
}

export function DurationSheet(props: Props): ReactNode {
  return (
    <ModalLayer onDismiss={props.onClose}>
      <DurationPanel {...props} />
    </ModalLayer>
  );
}

function DurationPanel({
  title,
  label,
  initialSec,
  hasPresets,
  writeDuration,
  onClose,
}: Props): ReactNode {
  const write = useWrite();
  const [input, setInput] = useState(() => toDurationInput(initialSec));
  const totalSec = parseDurationInput(input);

  function saveDuration(durationSec: number | null): void {
    write((transaction) => writeDuration(transaction, durationSec), onClose);
  }

  return (
    <SheetPanel
      title={title}
      onClose={onClose}
      actions={[
        { label: 'Clear', variant: 'tonal', onPress: () => saveDuration(null) },
        {
          label: 'Done',
          isDisabled: totalSec === null,
          onPress: () => saveDuration(totalSec || null),
        },
      ]}
    >
      <DurationField label={label} value={input} onChange={setInput} hasPresets={hasPresets} />
    </SheetPanel>
  );
}
