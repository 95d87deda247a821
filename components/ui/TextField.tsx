import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { formatOverflowCounter } from '@/lib/format/text';

import { Field } from './Field';
import { Input, type InputProps } from './Input';

interface Props<Values extends FieldValues, Output> extends Omit<
  InputProps,
  'style' | 'maxLength'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  /** In code points. Past it the field shows a counter; the form's schema blocks the save. */
  lengthLimit?: number;
  style?: StyleProp<ViewStyle>;
}

/** A labeled text input bound to a react-hook-form field. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  lengthLimit = Infinity,
  style,
  ...inputProps
}: Props<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const counter = formatOverflowCounter(inputProps.multiline ? value : value.trim(), lengthLimit);
  return (
    <Field label={label} error={error?.message} counter={counter} style={style}>
      <Input
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={error !== undefined || counter !== undefined}
        // The form scrolls instead, which keeps the caret above the keyboard.
        scrollEnabled={!inputProps.multiline}
        frameStyle={inputProps.multiline && styles.multiline}
        {...inputProps}
      />
    </Field>
  );
}

const styles = StyleSheet.create({ multiline: { flexGrow: 1 } });
