import { useState, type PropsWithChildren, type ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { DataContext } from '@/contexts/DataContext';
import { useServices } from '@/contexts/ServicesContext';
import { NewerDatabaseError } from '@/lib/database/prepareDatabase';
import type { Services } from '@/lib/services';
import { openDataStore, type DataStore } from '@/lib/store/dataStore';

function tryOpenDataStore(services: Services): { store: DataStore } | { error: unknown } {
  try {
    return { store: openDataStore(services) };
  } catch (error) {
    return { error };
  }
}

/** Opens the database. If that fails, the file is left as it is and the user can retry. */
export function DataProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [result, setResult] = useState(() => tryOpenDataStore(services));
  if ('store' in result) return <DataContext value={result.store}>{children}</DataContext>;

  const isNewer = result.error instanceof NewerDatabaseError;
  return (
    <Screen>
      <EmptyState
        illustration="droppedMicrophone"
        title={isNewer ? 'Update Tightset to continue' : 'Couldn’t open your material'}
        message={
          isNewer
            ? 'Your material was saved by a newer version of Tightset. Nothing has been changed.'
            : 'Nothing has been changed or deleted. Check that this phone has free storage, then try again. Don’t reinstall the app: that would erase your material.'
        }
        actions={[
          { label: 'Retry', icon: 'refresh', onPress: () => setResult(tryOpenDataStore(services)) },
        ]}
      />
    </Screen>
  );
}
