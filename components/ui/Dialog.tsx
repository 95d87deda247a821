import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '@/hooks/createStylesHook';
import { RADIUS, SPACING } from '@/lib/design/scales';
import type { DialogRequest } from '@/lib/overlays/overlayStore';

import { AppText } from './AppText';
import { Button } from './Button';
import { ModalLayer } from './ModalLayer';

interface Props {
  request: DialogRequest;
  /** Closes the dialog, then runs `callback`. */
  onClose: (callback?: () => void) => void;
}

/** Stands at the bottom of the screen, within reach of a thumb. Request one with `showDialog`. */
export function Dialog({ request, onClose }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer onDismiss={() => onClose()}>
      <View style={[styles.window, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <View role="alertdialog" aria-label={request.title} style={styles.dialog}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <AppText role="heading" aria-live="polite" variant="heading">
              {request.title}
            </AppText>
            {request.message !== undefined && (
              <AppText color="onSurfaceVariant">{request.message}</AppText>
            )}
            <View style={styles.actions}>
              {request.actions.map(({ label, variant = 'tonal', onPress }) => (
                <Button
                  key={label}
                  label={label}
                  variant={variant}
                  onPress={() => onClose(onPress)}
                />
              ))}
            </View>
          </ScrollView>
        </View>
      </View>
    </ModalLayer>
  );
}

const useStyles = createStylesHook((colors) => ({
  window: {
    alignItems: 'center',
    flex: 1,
    justifyContent: 'flex-end',
    padding: SPACING.md,
    pointerEvents: 'box-none',
  },
  dialog: {
    backgroundColor: colors.surface,
    borderRadius: RADIUS.sheet,
    flexShrink: 1,
    maxWidth: 440,
    overflow: 'hidden',
    width: '100%',
  },
  content: { gap: SPACING.sm, padding: SPACING.xl },
  actions: { gap: SPACING.sm, marginTop: SPACING.md },
}));
