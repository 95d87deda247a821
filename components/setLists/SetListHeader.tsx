import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorText } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useConfirmDelete } from '@/hooks/useConfirmDelete';
import { useDiscardGuard } from '@/hooks/useLeaveGuard';
import { useSetListName } from '@/hooks/useSetListName';
import { useWrite } from '@/hooks/useWrite';
import { SPACING } from '@/lib/design/scales';
import { deleteSetList, duplicateSetList } from '@/lib/setLists/repository';
import type { SetList } from '@/lib/setLists/schema';

import { SetListNameInput } from './SetListNameInput';

/** The editable name and the menu of the set list editor. */
export function SetListHeader({ setList }: { setList: SetList }): ReactNode {
  const write = useWrite();
  const confirmDelete = useConfirmDelete();
  const name = useSetListName(setList);
  const { leave } = useDiscardGuard(name.isUnsaved);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const openNewShow = (): void => router.navigate(`/shows/new?performSetListId=${setList.id}`);

  const openDuplicate = (): void =>
    write(
      (transaction) => duplicateSetList(transaction, setList),
      (copyId) => router.replace(`/set-lists/${copyId}`),
    );

  const askToDelete = (): void =>
    confirmDelete(
      `Delete “${setList.name}”?`,
      'Its jokes stay in your collection, and its shows keep their running order.',
      () =>
        write(
          (transaction) => deleteSetList(transaction, setList.id),
          () => leave(),
        ),
    );

  return (
    <>
      <ScreenHeader
        trailing={
          <IconButton icon="dots-horizontal" label="More" onPress={() => setIsMenuOpen(true)} />
        }
      >
        <SetListNameInput name={name} />
      </ScreenHeader>
      {name.error !== undefined && (
        <View style={styles.error}>
          <ErrorText>{name.error}</ErrorText>
        </View>
      )}
      {isMenuOpen && (
        <MenuSheet
          title={setList.name}
          onClose={() => setIsMenuOpen(false)}
          items={[
            {
              icon: 'microphone-variant',
              label: 'Perform',
              description: 'Log a show and open the timer',
              onPress: openNewShow,
            },
            { icon: 'content-copy', label: 'Duplicate', onPress: openDuplicate },
            {
              icon: 'trash-can-outline',
              label: 'Delete',
              isDestructive: true,
              onPress: askToDelete,
            },
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  error: { paddingBottom: SPACING.sm, paddingHorizontal: SPACING.gutter },
});
