import type { ReactElement } from 'react';
import { findProblem } from '@/calculators/fields/read';
import { PRICE_FIELDS } from '@/calculators/records/quote';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { FieldList } from '@/components/fields/FieldList';
import type { QuoteForm } from '@/hooks/useQuoteForm';
import { Margin } from './Margin';

export function MarkupSheet({ form, onClose }: { form: QuoteForm; onClose: () => void }): ReactElement {
  const { project, reading, change } = form;
  return (
    <Sheet title="Markup, discount and tax" onClose={onClose}>
      <Margin project={project} unknown={findProblem(PRICE_FIELDS, reading).isError} />
      <FieldList bare fields={PRICE_FIELDS} reading={reading} onChange={change} />
      <Button kind="brand" label="Done" onPress={onClose} />
    </Sheet>
  );
}
