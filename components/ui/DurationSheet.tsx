import { useState, type ReactNode } from 'react';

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
  /** Receives null for 0, which means none. The caller closes the sheet once the value is stored. */
  onSave: (totalSec: number | null) => void;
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
  onSave,
  onClose,
}: Props): ReactNode {
  const [input, setInput] = useState(() => toDurationInput(initialSec));
  const totalSec = parseDurationInput(input);
  return (
    <SheetPanel
      title={title}
      onClose={onClose}
      actions={[
        { label: 'Clear', variant: 'tonal', onPress: () => onSave(null) },
        { label: 'Done', isDisabled: totalSec === null, onPress: () => onSave(totalSec || null) },
      ]}
    >
      <DurationField label={label} value={input} onChange={setInput} hasPresets={hasPresets} />
    </SheetPanel>
  );
}
