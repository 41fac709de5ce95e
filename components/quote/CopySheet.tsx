import type { ReactElement } from 'react';
import { COPY_FIELDS } from '@/calculators/records/quote';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { FieldList } from '@/components/fields/FieldList';
import type { QuoteForm } from '@/hooks/useQuoteForm';

export function CopySheet({ form, onClose }: { form: QuoteForm; onClose: () => void }): ReactElement {
  return (
    <Sheet title="Client’s copy" onClose={onClose}>
      <FieldList bare fields={COPY_FIELDS} reading={form.reading} onChange={form.change} />
      <Button kind="brand" label="Done" onPress={onClose} />
    </Sheet>
  );
}
