import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/design/scales';
import {
  INVALID_DURATION_MESSAGE,
  MAX_BY_UNIT,
  parseDurationInput,
  toDurationInput,
  type DurationInput,
  type DurationUnit,
} from '@/lib/validation/duration';

import { ChipGroup } from './Chip';
import { Field } from './Field';
import { NumberField } from './NumberField';

const UNIT_SYMBOLS: Record<DurationUnit, string> = { hours: 'hr', minutes: 'min', seconds: 'sec' };

const PRESETS = [3, 5, 7, 10, 15, 20].map((minutes) => ({
  value: minutes * 60,
  label: `${minutes} min`,
}));

interface Props {
  label: string;
  value: DurationInput;
  onChange: (value: DurationInput) => void;
  /** Offers the common slot lengths as chips. Pressing the selected chip clears the duration. */
  hasPresets?: boolean;
}

interface UnitsProps extends Props {
  /** The units to show, each with its accessible name. */
  units: [DurationUnit, string][];
  hasStepButtons?: boolean;
}

function DurationUnits({
  label,
  value,
  onChange,
  hasPresets,
  units,
  hasStepButtons,
}: UnitsProps): ReactNode {
  const totalSec = parseDurationInput(value);
  return (
    <Field label={label} error={totalSec === null ? INVALID_DURATION_MESSAGE : undefined}>
      {hasPresets && (
        <ChipGroup
          isStretched
          label={`${label} presets`}
          options={PRESETS}
          value={totalSec}
          onChange={(presetSec) =>
            onChange(toDurationInput(presetSec === totalSec ? 0 : presetSec))
          }
        />
      )}
      <View style={styles.row}>
        {units.map(([unit, unitLabel]) => (
          <NumberField
            key={unit}
            label={unitLabel}
            unit={UNIT_SYMBOLS[unit]}
            value={value[unit]}
            max={MAX_BY_UNIT[unit]}
            onChange={(text) => onChange({ ...value, [unit]: text })}
            hasStepButtons={hasStepButtons}
          />
        ))}
      </View>
    </Field>
  );
}

/** Hours, minutes and seconds up to 3:59:59, named "<label> minutes" and so on. */
export function DurationField(props: Props): ReactNode {
  const units = (['hours', 'minutes', 'seconds'] as const).map((unit): [DurationUnit, string] => [
    unit,
    `${props.label} ${unit}`,
  ]);
  return <DurationUnits {...props} units={units} />;
}

/** Minute and second steppers up to 59:59. */
export function DurationSteppers(props: Props): ReactNode {
  return (
    <DurationUnits
      {...props}
      hasStepButtons
      units={[
        ['minutes', 'Minutes'],
        ['seconds', 'Seconds'],
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
