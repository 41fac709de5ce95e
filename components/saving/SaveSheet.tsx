import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { text } from '@/calculators/fields/build';
import { readFields } from '@/calculators/fields/read';
import type { Field } from '@/calculators/fields/types';
import { Notice } from '@/components/common/Notice';
import { Segments } from '@/components/common/Segments';
import { Sheet } from '@/components/common/Sheet';
import { dismissToast, toast } from '@/components/common/toast';
import { FieldList } from '@/components/fields/FieldList';
import { showProject } from '@/components/projects/paths';
import { LIMITS } from '@/constants/limits';
import { isUnpriced } from '@/functions/billing/items';
import { billTotals, formatMoney } from '@/functions/billing/money';
import { counted } from '@/functions/measure/format';
import { useBasis } from '@/hooks/useBasis';
import { useBusy } from '@/hooks/useBusy';
import { useSaveWork, type Destination, type Snapshot } from '@/hooks/useSaveWork';
import { priceBilling } from '@/stores/billing';
import { useProjects } from '@/stores/projects';
import type { Basis } from '@/types/basis';
import type { Billing } from '@/types/takeoff';
import { ProjectPicker } from './ProjectPicker';
import { UpdateChoices } from './UpdateChoices';

export type Intent = 'save' | 'boq';

const TITLE: Field[] = [text('title', 'Title', LIMITS.description)];

function billPreview(billing: Billing, { currency, decimalMark }: Basis): string {
  const lines = priceBilling(billing);
  const unpriced = lines.filter(isUnpriced).length;
  const count = counted(lines.length, 'line');
  if (unpriced === lines.length) return `${count}, to be priced in the BOQ`;
  const cost = formatMoney(billTotals(lines, 0).total, currency, decimalMark);
  return `${count} · ${cost}${unpriced ? ` · ${unpriced} unpriced` : ''}`;
}

/** Asks where a calculation goes. One tap on a project saves it there. */
export function SaveSheet({
  intent,
  snapshot,
  onClose,
}: {
  intent: Intent;
  snapshot: Snapshot;
  onClose: () => void;
}): ReactElement {
  const { work, takeoff, earlier } = snapshot;
  const basis = useBasis();
  const save = useSaveWork(snapshot);
  const [busy, run] = useBusy();
  const [typed, setTyped] = useState<string>();
  const [billingKey, setBillingKey] = useState(earlier?.items[0]?.billingKey);
  // The toast of the save that came before would cover a project.
  useEffect(dismissToast, []);

  const { billings } = takeoff;
  const billing: Billing | undefined = billings.find(({ key }) => key === billingKey) ?? billings[0];
  const namedTitle = earlier?.calculation.ownTitle ? earlier.calculation.title : undefined;
  // New sizes on a tile's screen are most likely another job, which the old job's name would mislabel.
  const keptTitle = work.reopened || !earlier?.differs ? namedTitle : undefined;
  const autoTitle = takeoff.title.slice(0, LIMITS.description);
  const reading = readFields(TITLE, { title: { text: typed ?? keptTitle ?? autoTitle } }, basis);

  const store = (destination: Destination, billed = intent === 'boq'): void =>
    run(async () => {
      Keyboard.dismiss();
      if (reading.fields.title.error) return toast.error(`Title: ${reading.fields.title.error}`);
      const title =
        (destination.to === 'earlier' && typed === undefined && namedTitle) || reading.texts.title || autoTitle;
      const lines = billing ?? { key: '', label: '', lines: [] };
      const saved = await save(destination, {
        title,
        ownTitle: title !== autoTitle,
        billing: billed ? lines : undefined,
      });
      if (!saved.ok) return toast.error(saved.error);
      onClose();
      const { projectId } = saved.value;
      const name = useProjects.getState().summaries.find(({ id }) => id === projectId)?.name;
      const updating = destination.to === 'earlier' && earlier?.items.length;
      const done = billed ? (updating ? 'BOQ updated in' : 'Added to the BOQ of') : 'Saved to';
      toast.done(`${done} ${name}`, {
        label: 'Open',
        onPress: () => showProject(projectId, billed ? 'boq' : 'calculations', work.reopened),
      });
    });

  const linkedId = earlier && !earlier.differs ? earlier.project.id : undefined;
  return (
    <Sheet
      title={intent === 'boq' ? 'Add to BOQ' : 'Save to project'}
      subtitle={intent === 'boq' && billing ? billPreview(billing, basis) : takeoff.summary}
      onClose={onClose}
    >
      {intent === 'boq' && takeoff.warning !== undefined && <Notice tone="warning" text={takeoff.warning} />}
      {intent === 'boq' && billings.length > 1 && (
        <Segments
          label="Bill as"
          options={billings.map(({ key, label }) => ({ value: key, label }))}
          value={billing?.key}
          onChange={setBillingKey}
        />
      )}
      <FieldList bare fields={TITLE} reading={reading} onChange={(_, { text }) => setTyped(text)} />
      {earlier?.differs && (
        <UpdateChoices
          earlier={earlier}
          billing={intent === 'boq'}
          onUpdate={(billed) => store({ to: 'earlier' }, billed)}
        />
      )}
      <ProjectPicker
        heading={earlier?.differs ? 'Or save as new in' : 'Project'}
        linkedId={linkedId}
        createLabel={intent === 'boq' ? 'Create and add' : 'Create and save'}
        busy={busy}
        onPick={(id) => store(id === linkedId ? { to: 'earlier' } : { to: 'project', id })}
        onCreate={(name) => store({ to: 'new', name })}
      />
    </Sheet>
  );
}
