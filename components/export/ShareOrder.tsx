import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { accepted, toast } from '@/components/common/toast';
import { useExport, type Exports } from '@/hooks/useExport';
import { useSettings } from '@/stores/settings';
import type { Settings } from '@/types/settings';

interface Props {
  /** Writes the order, in the company's name. */
  text: (settings: Settings) => string | Promise<string>;
  before?: Exports['before'];
  disabled?: boolean;
  grow?: boolean;
}

/** Sends a supplier an order as a text message. Where a browser cannot share, it copies the text. */
export function ShareOrder({ text, before, ...button }: Props): ReactElement {
  const { busy, share } = useExport({ before, text: () => text(useSettings.getState().settings) });
  async function send(): Promise<void> {
    const sent = await share('text');
    if (sent && accepted(sent) === 'copied') toast.done('Order copied');
  }
  return (
    <Button
      {...button}
      icon="share-outline"
      label="Share order"
      busy={busy !== undefined}
      onPress={() => void send()}
    />
  );
}
