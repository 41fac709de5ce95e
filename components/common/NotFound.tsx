import type { ReactElement } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { goBack, StackHeader } from './StackHeader';

export function NotFound({ what }: { what: string }): ReactElement {
  return (
    <Screen header={<StackHeader title="Not found" />}>
      <EmptyState
        icon="help-circle-outline"
        title={`This ${what} cannot be opened`}
        text="It was deleted, or could not be read."
      >
        <Button kind="brand" label="Go back" onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}
