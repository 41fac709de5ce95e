import { useState, type ReactElement } from 'react';
import { readFields } from '@/calculators/fields/read';
import { TITLE } from '@/calculators/work/record';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Hairline, Row } from '@/components/common/Row';
import { Sheet } from '@/components/common/Sheet';
import { accepted } from '@/components/common/toast';
import { FieldList } from '@/components/fields/FieldList';
import { confirmDelete } from '@/components/saving/confirmDelete';
import { useBusy } from '@/hooks/useBusy';
import { deleteCalculation } from '@/stores/projects';
import { duplicateCalculation, renameCalculation } from '@/stores/saving';
import type { Calculation } from '@/types/calculation';
import { showCalculation } from '@/components/calculator/paths';

const FIELDS = [{ ...TITLE, optional: false }];

interface Props {
  calculation: Calculation;
  onClose: () => void;
}

function TitleForm({ calculation, copying, onClose }: Props & { copying: boolean }): ReactElement {
  const { title, basis } = calculation;
  const [entry, setEntry] = useState({ text: copying ? `${title} copy`.slice(0, TITLE.maxLength) : title });
  const [busy, run] = useBusy();
  const reading = readFields(FIELDS, { title: entry }, basis);
  const submit = (): void =>
    run(async () => {
      if (!reading.valid) return;
      const written = accepted(
        await (copying ? duplicateCalculation : renameCalculation)(calculation, reading.texts.title),
      );
      if (!written) return;
      onClose();
      if (copying) showCalculation(written);
    });
  return (
    <>
      <FieldList
        bare
        showMissing
        fields={FIELDS}
        reading={reading}
        autoFocus="title"
        onChange={(_, typed) => setEntry(typed)}
        onSubmit={submit}
      />
      <Button kind="brand" label={copying ? 'Duplicate and open' : 'Save title'} busy={busy} onPress={submit} />
    </>
  );
}

export function CalculationActions({ calculation, billed, onClose }: Props & { billed: boolean }): ReactElement {
  const { id, projectId, title, summary } = calculation;
  const [asking, setAsking] = useState<'rename' | 'duplicate'>();
  const remove = (): void => {
    onClose();
    void confirmDelete(title, () => deleteCalculation(projectId, id), billed ? 'Its lines stay in the BOQ.' : '');
  };
  return (
    <Sheet title={title} subtitle={summary} onClose={onClose}>
      {asking ? (
        <TitleForm calculation={calculation} copying={asking === 'duplicate'} onClose={onClose} />
      ) : (
        <Card flush>
          <Row icon="create" title="Rename" onPress={() => setAsking('rename')} />
          <Hairline />
          <Row
            icon="copy"
            title="Duplicate"
            subtitle="As last saved, and not yet in the BOQ"
            onPress={() => setAsking('duplicate')}
          />
          <Hairline />
          <Row icon="trash" tone="brick" title="Delete" onPress={remove} />
        </Card>
      )}
    </Sheet>
  );
}
