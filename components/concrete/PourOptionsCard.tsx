import { useState, type ReactElement } from 'react';
import { changeOption } from '@/calculators/concrete/changeOption';
import { mixOf } from '@/calculators/concrete/mixFields';
import { ORDER_FIELDS, readOptions } from '@/calculators/concrete/options';
import { withSavedMixes } from '@/calculators/concrete/savedMixes';
import { Button } from '@/components/common/Button';
import { Card, Disclosure } from '@/components/common/Card';
import { FieldList } from '@/components/fields/FieldList';
import { useJobPart, useOpenJob } from '@/components/job/useJob';
import { useSettings } from '@/stores/settings';
import type { Entry } from '@/types/measure';
import { SavedMixesSheet } from './SavedMixesSheet';

/** What holds for the whole pour. */
export function PourOptionsCard(): ReactElement {
  const { basis: own, update } = useOpenJob();
  const options = useJobPart(readOptions);
  const onChange = (key: string, entry: Entry): void => update((now) => changeOption(now, own, key, entry));
  const { reading, supply, basis } = options;
  const mark = basis.decimalMark;
  const savedMixes = useSettings((store) => store.settings.savedMixes);
  const [managing, setManaging] = useState(false);
  const fine = supply.fineFields.map(({ key, label }) => ({ label, ...reading.fields[key] }));
  const mixable = 'mix' in reading.fields;
  return (
    <>
      <Card
        title="Mix and supply"
        action={
          mixable && <Button kind="plain" icon="bookmark-outline" label="My mixes" onPress={() => setManaging(true)} />
        }
      >
        <FieldList
          bare
          fields={withSavedMixes(options.fields, savedMixes, mark)}
          reading={reading}
          onChange={onChange}
        />
      </Card>
      {fine.length > 0 && (
        <Disclosure
          title="More"
          summary={fine.map(({ label, entry }) => `${label} ${entry.text.trim() || 0}`).join(' · ')}
          forceOpen={fine.some(({ error, label }) => error || reading.missing.includes(label))}
        >
          <FieldList bare fields={supply.fineFields} reading={reading} onChange={onChange} />
        </Disclosure>
      )}
      <Disclosure
        title="Site and reference"
        summary={ORDER_FIELDS.flatMap(({ key }) => reading.texts[key] || []).join(' · ')}
        forceOpen={ORDER_FIELDS.some(({ key }) => reading.fields[key].error)}
      >
        <FieldList bare fields={ORDER_FIELDS} reading={reading} onChange={onChange} />
      </Disclosure>
      {managing && (
        <SavedMixesSheet
          mix={mixOf(reading, mark)}
          basis={basis}
          onPick={(entry) => onChange('mix', entry)}
          onClose={() => setManaging(false)}
        />
      )}
    </>
  );
}
