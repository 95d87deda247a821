import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { clamp } from '@/lib/clamp';
import { SPACING } from '@/lib/design/scales';
import { FONTS, MAX_CHROME_FONT_SCALE } from '@/lib/design/textStyles';
import { parseStepperText } from '@/lib/validation/duration';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Input } from './Input';

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 80;

/** Two buttons and two digits at the default text size. With less, the row of steppers wraps. */
const MIN_STEPPER_WIDTH = 136;

interface StepButtonProps {
  icon: 'minus' | 'plus';
  label: string;
  onStep: () => void;
}

function StepButton({ icon, label, onStep }: StepButtonProps): ReactNode {
  const step = useStableCallback(onStep);
  const interval = useRef<ReturnType<typeof setInterval>>(undefined);
  useEffect(() => () => clearInterval(interval.current), []);
  return (
    <IconButton
      variant="plain"
      icon={icon}
      label={label}
      onPress={step}
      delayLongPress={REPEAT_DELAY_MS}
      onLongPress={() => {
        step();
        interval.current = setInterval(step, REPEAT_INTERVAL_MS);
      }}
      onPressOut={() => clearInterval(interval.current)}
    />
  );
}

interface Props {
  /** The accessible name, such as "Minutes". */
  label: string;
  /** Shown after the number, such as "min". */
  unit: string;
  /** The typed text, which can be invalid. */
  value: string;
  max: number;
  onChange: (value: string) => void;
  hasStepButtons?: boolean;
}

/** A whole number from 0 to `max`. A larger number is clamped as it is typed. */
export function NumberField({
  label,
  unit,
  value,
  max,
  onChange,
  hasStepButtons,
}: Props): ReactNode {
  const { haptics } = useServices();
  const { fontScale } = useWindowLayout();
  const number = parseStepperText(value, max);

  function handleChangeText(text: string): void {
    const parsed = parseStepperText(text, max);
    onChange(parsed === null || text === '' ? text : String(parsed));
  }

  function renderStepButton(icon: 'minus' | 'plus', verb: string, delta: number): ReactNode {
    const stepValue = (): void => {
      const next = clamp((number ?? 0) + delta, 0, max);
      if (next === number) return;
      haptics.play('selection');
      onChange(String(next));
    };
    return (
      hasStepButtons && (
        <StepButton icon={icon} label={`${verb} ${label.toLowerCase()}`} onStep={stepValue} />
      )
    );
  }

  return (
    <Input
      aria-label={label}
      value={value}
      onChangeText={handleChangeText}
      placeholder="0"
      inputMode="numeric"
      selectTextOnFocus
      isInvalid={number === null}
      maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      frameStyle={[styles.frame, hasStepButtons && { minWidth: MIN_STEPPER_WIDTH * fontScale }]}
      style={[styles.number, hasStepButtons && styles.steppedNumber]}
      leading={renderStepButton('minus', 'Decrease', -1)}
      trailing={
        <>
          <View aria-hidden style={[styles.unit, hasStepButtons && styles.steppedUnit]}>
            <AppText
              variant="small"
              color="onSurfaceVariant"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            >
              {unit}
            </AppText>
          </View>
          {renderStepButton('plus', 'Increase', 1)}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, minHeight: 56 },
  // The number and its unit reach into the padding of the buttons beside them.
  steppedNumber: { marginLeft: -SPACING.xs },
  steppedUnit: { marginRight: -SPACING.md },
  number: {
    fontFamily: FONTS.extraBold,
    fontSize: 22,
    paddingHorizontal: 0,
    paddingVertical: SPACING.sm,
    textAlign: 'right',
  },
  unit: { flex: 1, paddingLeft: 2, paddingTop: SPACING.xs },
});
