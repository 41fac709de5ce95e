import type { ComponentProps, ReactElement } from 'react';
import { TotalBanner } from '@/components/common/TotalBanner';
import { useSettled } from '@/hooks/useSettled';

/** The pinned result. It turns red or amber only once typing has paused on it, so that "0." does not flash an error. */
export function ResultBanner({
  isError,
  problem,
  caution,
  ...props
}: ComponentProps<typeof TotalBanner>): ReactElement {
  const error = useSettled(isError ? problem : undefined);
  const doubt = useSettled(caution);
  return (
    <TotalBanner
      {...props}
      caution={doubt}
      isError={error !== undefined}
      problem={isError ? (error ?? '…') : problem}
    />
  );
}
