import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import type { Work } from '@/hooks/useWork';
import type { Takeoff } from '@/types/takeoff';

export function SaveFooter({ takeoff }: { work: Work; takeoff?: () => Takeoff | Promise<Takeoff> }): ReactElement {
  return (
    <>
      <Button grow label="Add to BOQ" disabled={!takeoff} onPress={() => takeoff?.()} />
      <Button grow kind="brand" label="Save to project" disabled={!takeoff} onPress={() => takeoff?.()} />
    </>
  );
}
