import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { useDataStore } from '@/contexts/DataContext';
import { usePreference } from '@/contexts/PreferencesContext';
import { useMail } from '@/hooks/useMail';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useSavePreference } from '@/hooks/useWrite';
import { SIZE, SPACING } from '@/lib/design/scales';
import { TEXT_STYLES } from '@/lib/design/textStyles';
import { createExportMessage } from '@/lib/export/message';
import { exportFormSchema } from '@/lib/export/schema';

import { NoMailSheet } from './NoMailSheet';
import { CardSection, SettingsCard } from './SettingsCard';

export function ExportCard(): ReactNode {
  const store = useDataStore();
  const lastAddress = usePreference('lastExportEmail');
  const savePreference = useSavePreference();
  const { isComposing, composeMail, fallback } = useMail();
  const { isWide, fontScale } = useWindowLayout();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(exportFormSchema),
    defaultValues: { address: lastAddress ?? '' },
  });

  const submitForm = handleSubmit(({ address }) => {
    Keyboard.dismiss();
    if (address !== lastAddress) savePreference('lastExportEmail', address);
    composeMail(() => createExportMessage(store.getState(), address));
  });

  const labelHeight = TEXT_STYLES.smallBold.lineHeight * fontScale + SPACING.sm;
  return (
    <SettingsCard title="Export by e-mail" description="Jokes as a spreadsheet, set lists as text.">
      <CardSection>
        {/* In landscape the keyboard leaves room for one row, so Send goes beside the field. */}
        <View style={[styles.form, isWide && styles.wideForm]}>
          <TextField
            control={control}
            name="address"
            label="E-mail address"
            placeholder="name@example.com"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            submitBehavior="submit"
            onSubmitEditing={() => void submitForm()}
            style={isWide && styles.wideField}
          />
          <Button
            label="Send"
            icon="email-outline"
            isBusy={isComposing}
            onPress={submitForm}
            style={isWide && [styles.wideButton, { marginTop: labelHeight }]}
          />
        </View>
      </CardSection>
      {fallback && <NoMailSheet {...fallback} />}
    </SettingsCard>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md },
  wideForm: { alignItems: 'flex-start', flexDirection: 'row' },
  wideField: { flex: 1 },
  wideButton: { minHeight: SIZE.touchTarget, minWidth: 148 },
});
