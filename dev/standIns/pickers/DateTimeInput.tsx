import type { ChangeEvent, ReactNode } from 'react';

import { COLORS } from '@/lib/design/colors';
import { RADIUS, SPACING } from '@/lib/design/scales';
import { FONTS } from '@/lib/design/textStyles';
import type { DateTimeViewProps } from '@/lib/services/pickers';

/** The browser's date or time input, in place of the phone's picker. */
export function DateTimeInput({
  mode,
  value,
  onChange,
  colorScheme,
}: DateTimeViewProps): ReactNode {
  const colors = COLORS[colorScheme];
  const localText = new Date(value.getTime() - value.getTimezoneOffset() * 60_000).toISOString();
  const parts = { date: localText.slice(0, 10), time: localText.slice(11, 16) };

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    const picked = { ...parts, [mode]: target.value };
    if (target.validity.valid) onChange(new Date(`${picked.date}T${picked.time}`));
  }

  return (
    <input
      type={mode}
      aria-label={`Show ${mode}`}
      required
      {...(mode === 'date' && { min: '1900-01-01', max: '2100-12-31' })}
      defaultValue={parts[mode]}
      onChange={handleChange}
      style={{
        backgroundColor: colors.surface,
        border: `1px solid ${colors.outlineVariant}`,
        borderRadius: RADIUS.field,
        color: colors.onSurface,
        colorScheme,
        fontFamily: FONTS.extraBold,
        fontSize: 24,
        padding: SPACING.lg,
      }}
    />
  );
}
