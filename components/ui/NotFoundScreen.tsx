import type { ReactNode } from 'react';

import { goBack } from '@/hooks/useLeaveGuard';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

/** `noun` is the user's word for the missing record, such as "set list". */
export function NotFoundScreen({ noun }: { noun: string }): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Not found" />
      <EmptyState
        illustration="search"
        title={`This ${noun} isn’t here.`}
        message="It may have been deleted."
        actions={[{ label: 'Go back', onPress: goBack }]}
      />
    </Screen>
  );
}
