import { useIsFocused } from 'expo-router';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';

import { useOverlays } from '@/contexts/OverlayContext';
import { RADIUS, SPACING } from '@/lib/design/scales';

import { Announcement } from './Announcement';
import { Dialog } from './Dialog';
import { ModalCountContext } from './ModalLayer';

const SNACKBAR_DURATION_MS = 6000;

interface Props extends PropsWithChildren {
  /** The height of the controls at the bottom of the screen, which a snackbar stays above. */
  snackbarOffset: number;
}

function Overlays({ snackbarOffset }: Props): ReactNode {
  const overlays = useOverlays();
  const { dialogs, snackbar } = useStore(overlays);
  const [dialog] = dialogs;
  return (
    <>
      {snackbar && (
        <Snackbar
          key={`snackbar-${snackbar.id}`}
          visible
          duration={SNACKBAR_DURATION_MS}
          action={snackbar.action}
          onDismiss={overlays.hideSnackbar}
          wrapperStyle={[styles.snackbarWrapper, { bottom: snackbarOffset }]}
          style={styles.snackbar}
        >
          {snackbar.message}
        </Snackbar>
      )}
      {snackbar && <Announcement text={snackbar.message} />}
      {dialog && (
        <Dialog
          key={dialog.id}
          request={dialog}
          onClose={(callback) => overlays.closeDialog(dialog.id, callback)}
        />
      )}
    </>
  );
}

/**
 * Wraps every screen of the stack, and shows dialogs and snackbars in the focused one. A single
 * host at the root would be hidden behind iOS's native modals.
 */
export function OverlayHost({ snackbarOffset, children }: Props): ReactNode {
  const isFocused = useIsFocused();
  const [modalCount, setModalCount] = useState(0);
  return (
    <ModalCountContext value={setModalCount}>
      <Portal.Host>
        <View aria-hidden={modalCount > 0} collapsable={false} style={styles.screen}>
          {children}
        </View>
        {isFocused && <Overlays snackbarOffset={snackbarOffset} />}
      </Portal.Host>
    </ModalCountContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  snackbarWrapper: { alignSelf: 'center', maxWidth: 560 },
  snackbar: { borderRadius: RADIUS.card, marginHorizontal: SPACING.gutter },
});
