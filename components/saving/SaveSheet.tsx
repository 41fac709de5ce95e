import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { readFields } from '@/calculators/fields/read';
import { describeCurrencyClash } from '@/calculators/work/intent';
import { billingFor, NO_PLAN, TITLE } from '@/calculators/work/record';
import { Notice } from '@/components/common/Notice';
import { Segments } from '@/components/common/Segments';
import { Button } from '@/components/common/Button';
import { confirm } from '@/components/common/confirm';
import { Sheet } from '@/components/common/Sheet';
import { dismissToast, toast } from '@/components/common/toast';
import { FieldList } from '@/components/fields/FieldList';
import { showProject } from '@/components/projects/paths';
import { useBusy } from '@/hooks/useBusy';
import { useSavePreview } from '@/hooks/useSavePreview';
import type { WorkHandle } from '@/hooks/useWork';
import { successFeedback } from '@/services/haptics';
import { useProjects } from '@/stores/projects';
import { saveWork, type Destination, type Saving } from '@/stores/saving';
import { useSettings } from '@/stores/settings';
import type { Calculation } from '@/types/calculation';
import { ProjectPicker } from './ProjectPicker';

const FIELDS = [TITLE];

const projectName = ({ projectId }: Calculation): string | undefined =>
  useProjects.getState().open[projectId]?.project.name;

const hasLines = ({ id, projectId }: Calculation): boolean =>
  useProjects.getState().open[projectId]?.project.items.some(({ calculationId }) => calculationId === id);

/** The currency of a project that the work is new to. */
function currencyAt(destination: Destination): string | undefined {
  if (destination.to === 'new') return useSettings.getState().settings.currency;
  if (destination.to === 'saved') return undefined;
  return useProjects.getState().summaries.find(({ id }) => id === destination.id)?.currency;
}

interface UpdateProps {
  saving: Saving;
  saved: Calculation;
  busy: boolean;
  onPress: () => void;
}

function Update({ saving, saved, busy, onPress }: UpdateProps): ReactElement {
  const effect = useSavePreview(saving, 'saved');
  return (
    <>
      <Notice tone="info" text={effect ?? `Replaces ${saved.summary}`} />
      <Button kind="brand" label={`Update in ${projectName(saved)}`} busy={busy} onPress={onPress} />
    </>
  );
}

interface Props {
  asked: Saving;
  handle: WorkHandle;
  onClose: () => void;
}

/** Asks where a calculation goes. One tap on a project saves it there. */
export function SaveSheet({ asked, handle, onClose }: Props): ReactElement {
  const { takeoff, intent } = asked;
  const { saved, basis } = asked.work;
  const [busy, run] = useBusy();
  const [typed, setTyped] = useState<string>();
  const [billingKey, setBillingKey] = useState(asked.billingKey);
  const [asNew, setAsNew] = useState(saved === undefined);
  // The toast of the save that came before would cover a project.
  useEffect(dismissToast, []);

  // A new calculation is most likely another job, which the old one's name would mislabel.
  const own = typed ?? (saved?.ownTitle && !asNew ? saved.title : undefined);
  const reading = readFields(FIELDS, { title: { text: own ?? takeoff.title.slice(0, TITLE.maxLength) } }, basis);
  const saving = { ...asked, billingKey, title: own === undefined ? undefined : reading.texts.title };
  const billing = billingFor(takeoff, billingKey);

  const store = (destination: Destination): void =>
    run(async () => {
      Keyboard.dismiss();
      if (reading.fields.title.error) return toast.error(`Title: ${reading.fields.title.error}`);
      const currency = currencyAt(destination) ?? basis.currency;
      const clash = describeCurrencyClash(billing?.lines ?? [], basis.currency, currency);
      if (clash && !(await confirm({ title: 'Another currency', text: clash, action: `Count as ${currency}` }))) return;
      const updating = destination.to === 'saved' && saved && hasLines(saved);
      const written = await saveWork(saving, destination);
      if (!written.ok) return toast.error(written.error);
      const { id, projectId } = written.value;
      successFeedback();
      onClose();
      handle.show(id);
      const done = updating ? 'BOQ updated in' : intent === 'boq' ? 'Added to the BOQ of' : 'Saved to';
      toast.done(`${done} ${projectName(written.value)}`, {
        label: 'Open',
        onPress: () => showProject(projectId, updating || intent === 'boq' ? 'boq' : 'calculations', !handle.onTile),
      });
    });

  return (
    <Sheet title={intent === 'boq' ? 'Add to BOQ' : 'Save to project'} subtitle={takeoff.summary} onClose={onClose}>
      {takeoff.warning !== undefined && <Notice tone="warning" text={takeoff.warning} />}
      {!billing && <Notice tone="error" text={NO_PLAN} />}
      {((intent === 'boq' && takeoff.billings.length > 1) || !billingFor(takeoff, asked.billingKey)) && (
        <Segments
          label="Bill steel as"
          options={takeoff.billings.map(({ key, label }) => ({ value: key, label }))}
          value={billing?.key}
          onChange={setBillingKey}
        />
      )}
      <FieldList bare fields={FIELDS} reading={reading} onChange={(_, { text }) => setTyped(text)} />
      {saved && !asNew ? (
        <>
          <Update saving={saving} saved={saved} busy={busy} onPress={() => store({ to: 'saved' })} />
          <Button kind="plain" icon="copy-outline" label="Save as a new calculation" onPress={() => setAsNew(true)} />
        </>
      ) : (
        <ProjectPicker saving={saving} busy={busy} onPick={store} />
      )}
    </Sheet>
  );
}
