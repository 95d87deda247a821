import type { ReactNode } from 'react';
import type { FieldPathByValue, UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { TextField } from '@/components/ui/TextField';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { SPACING } from '@/lib/design/scales';
import { LIMITS } from '@/lib/validation/limits';
import type { VenueFields } from '@/lib/venues/schema';

/** The width below which the state field wraps under the city field, at the default text size. */
const MIN_FIELD_WIDTH = 96;

interface Props<Values extends { venue: VenueFields }, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  /** Shown inside the name field. */
  nameTrailing?: ReactNode;
  /** Shown under the name field. */
  suggestions?: ReactNode;
}

/** The name, city and state inputs of any form that holds them under `venue`. */
export function VenueFieldGroup<Values extends { venue: VenueFields }, Output>({
  form,
  nameTrailing,
  suggestions,
}: Props<Values, Output>): ReactNode {
  const flexBasis = MIN_FIELD_WIDTH * useWindowLayout().fontScale;
  // TypeScript cannot derive the paths of a generic form from the constraint on Values.
  const getPath = (key: keyof VenueFields): FieldPathByValue<Values, string> =>
    `venue.${key}` as FieldPathByValue<Values, string>;
  const inputProps = {
    control: form.control,
    autoCapitalize: 'words',
    autoCorrect: false,
  } as const;

  return (
    <>
      <View style={styles.name}>
        <TextField
          {...inputProps}
          name={getPath('name')}
          label="Venue"
          placeholder="Club, bar or theater"
          lengthLimit={LIMITS.venueName}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus(getPath('city'))}
          trailing={nameTrailing}
        />
        {suggestions}
      </View>
      <View style={styles.location}>
        <TextField
          {...inputProps}
          name={getPath('city')}
          label="City"
          lengthLimit={LIMITS.venueLocation}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus(getPath('region'))}
          style={{ flexBasis, flexGrow: 4 }}
        />
        <TextField
          {...inputProps}
          name={getPath('region')}
          label="State"
          lengthLimit={LIMITS.venueLocation}
          returnKeyType="done"
          style={{ flexBasis, flexGrow: 1 }}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  name: { gap: SPACING.xs },
  location: { columnGap: SPACING.sm, flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.lg },
});
