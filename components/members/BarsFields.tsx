import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Field } from '@/calculators/fields/types';
import { isInUse } from '@/calculators/members/forms';
import type { Reinforcement } from '@/calculators/members/reinforce';
import { isSetField, withChips } from '@/calculators/members/setField';
import type { Extra } from '@/calculators/members/types';
import { Button } from '@/components/common/Button';
import { Card, Disclosure } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { FieldList } from '@/components/fields/FieldList';
import type { Basis } from '@/types/basis';
import type { Entries } from '@/types/measure';

interface Props {
  bars: Reinforcement;
  entries?: Entries;
  basis: Basis;
  active?: string;
  onEnter: (entries: Entries) => void;
  onActive: (key: string | undefined) => void;
}

/** The main sets, the extra ones that were asked for, and the rules behind their marks. */
export function BarsFields({
  bars: { form, reading, examples },
  entries,
  basis,
  active,
  onEnter,
  onActive,
}: Props): ReactElement {
  const needsLook = ({ key }: Field): boolean => Boolean(reading.fields[key].error ?? reading.fields[key].doubt);
  // An extra stays on the page once it is there, though its fields are emptied.
  const [added, setAdded] = useState<string[]>([]);
  const [focus, setFocus] = useState<string>();
  const due = form.extras.filter(
    (extra) => !added.includes(extra.name) && (isInUse(extra, entries) || extra.fields.some(needsLook)),
  );
  if (due.length > 0) setAdded([...added, ...due.map(({ name }) => name)]);

  const add = ({ name, fields, start }: Extra): void => {
    setAdded([...added, name]);
    setFocus(fields[0].key);
    if (start) onEnter(start);
  };
  const withPresets = (field: Field): Field => {
    const editing = field.key === active;
    if (isSetField(field)) return withChips(field, reading.texts[field.key], editing, basis);
    return editing ? field : { ...field, presets: undefined };
  };
  const extraFields = added.flatMap((name) => form.extras.find((extra) => extra.name === name)?.fields ?? []);
  const shown = [...form.main, ...extraFields].map(withPresets);
  const offered = form.extras.filter(({ name }) => !added.includes(name));
  const shared = {
    bare: true,
    reading,
    onActive,
    onChange: (key: string, entry: Entries[string]) => onEnter({ [key]: entry }),
  };
  return (
    <>
      <Card>
        <FieldList {...shared} fields={shown} autoFocus={focus} />
        {examples && (
          <Text variant="caption" color="warning">
            Bars after “e.g.” are only examples. Type your drawing’s own, or 0 for none.
          </Text>
        )}
      </Card>
      {offered.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {offered.map((extra) => (
            <Button key={extra.name} label={`Add ${extra.name}`} onPress={() => add(extra)} />
          ))}
        </View>
      )}
      <Disclosure title="Rules" summary="Customary ends, lengths and laps" forceOpen={form.rules.some(needsLook)}>
        <FieldList {...shared} fields={form.rules} />
      </Disclosure>
    </>
  );
}
