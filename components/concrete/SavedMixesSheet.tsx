import { useState, type ReactElement } from 'react';
import { savedPresets, withMix, withoutMix } from '@/calculators/concrete/savedMixes';
import { text } from '@/calculators/fields/build';
import { readFields } from '@/calculators/fields/read';
import type { TextField } from '@/calculators/fields/types';
import { Button, IconButton } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { Row } from '@/components/common/Row';
import { Sheet } from '@/components/common/Sheet';
import { toast } from '@/components/common/toast';
import { confirmDelete } from '@/components/saving/confirmDelete';
import { FieldList } from '@/components/fields/FieldList';
import { LIMITS } from '@/constants/limits';
import type { Mix } from '@/data/mixes';
import { ratioText } from '@/functions/concrete/mix';
import { updateSettings, useSettings } from '@/stores/settings';
import type { Basis } from '@/types/basis';
import type { Entries, Entry } from '@/types/measure';

interface Props {
  /** The pour's mix, unless it is faulty. */
  mix?: Mix;
  basis: Basis;
  onPick: (entry: Entry) => void;
  onClose: () => void;
}

const deleteMix = (name: string): Promise<void> =>
  confirmDelete(
    name,
    () => updateSettings(({ savedMixes }) => ({ savedMixes: withoutMix(savedMixes, name) })),
    'Pours that use it keep their ratio.',
  );

/** Saves the pour's mix under a name, and picks or deletes one that was saved. */
export function SavedMixesSheet({ mix, basis, onPick, onClose }: Props): ReactElement {
  const presets = savedPresets(
    useSettings((store) => store.settings.savedMixes),
    basis.decimalMark,
  );
  const [entries, setEntries] = useState<Entries>({});
  const [tried, setTried] = useState(false);
  const field: TextField = text('name', 'Mix name', LIMITS.typedText, {
    check: (name) => (presets.some(({ label }) => label === name) ? 'You have a mix of this name' : undefined),
  });
  const reading = readFields([field], entries, basis);

  async function save(): Promise<void> {
    setTried(true);
    if (!mix || !reading.valid) return;
    const { name } = reading.texts;
    const written = await updateSettings(({ savedMixes }) => ({ savedMixes: withMix(savedMixes, name, mix) }));
    if (!written.ok) return toast.error(written.error);
    onClose();
    toast.done(`Saved ${name}`);
  }

  return (
    <Sheet title="My mixes" subtitle="A saved mix gets a chip in every pour" onClose={onClose}>
      {presets.length > 0 && (
        <Card flush>
          {presets.map(({ label, entry }) => (
            <Row
              key={label}
              title={label}
              value={entry.text}
              onPress={() => {
                onPick(entry);
                onClose();
              }}
              trailing={
                <IconButton
                  kind="danger"
                  icon="trash-outline"
                  label={`Delete ${label}`}
                  onPress={() => void deleteMix(label)}
                />
              }
            />
          ))}
        </Card>
      )}
      {mix ? (
        <>
          <FieldList
            bare
            fields={[field]}
            reading={reading}
            showMissing={tried}
            onChange={(key, entry) => setEntries({ [key]: entry })}
            onSubmit={save}
          />
          <Button kind="brand" label={`Save ${ratioText(mix, basis.decimalMark)}`} onPress={save} />
        </>
      ) : (
        <Notice tone="info" text="To save a mix, type its ratio first." />
      )}
    </Sheet>
  );
}
