import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Field } from '@/calculators/fields/types';
import { enterBars } from '@/calculators/members/edit';
import { isInUse } from '@/calculators/members/forms';
import { isSetField, withChips } from '@/calculators/members/setField';
import type { Extra } from '@/calculators/members/types';
import { Button } from '@/components/common/Button';
import { Card, Disclosure } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { FieldList } from '@/components/fields/FieldList';
import { useOpenJob } from '@/components/job/useJob';
import { useAfterTyping } from '@/hooks/useAfterTyping';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useBars } from './useBars';

interface Props {
  memberId: string;
  active?: string;
  onActive: (key: string | undefined) => void;
}

/** The main sets and the extras named in `added`, or without those the rules. */
function Fields({
  memberId,
  active,
  onActive,
  added,
  focus,
}: Props & { added?: string[]; focus?: string }): ReactElement {
  const { update } = useOpenJob();
  const { bars, basis } = useBars(memberId);
  const { form, reading } = bars;
  const extraFields = added?.flatMap((name) => form.extras.find((extra) => extra.name === name)?.fields ?? []);
  const withPresets = (field: Field): Field => {
    const editing = field.key === active;
    if (isSetField(field)) return withChips(field, reading.texts[field.key], editing, basis);
    return editing ? field : { ...field, presets: undefined };
  };
  return (
    <FieldList
      bare
      fields={extraFields ? [...form.main, ...extraFields].map(withPresets) : form.rules}
      reading={reading}
      autoFocus={focus}
      onActive={onActive}
      onChange={(key, entry) => update((now) => enterBars(now, memberId, { [key]: entry }))}
    />
  );
}

/** The main sets, the extra ones that were asked for, and the rules behind their marks. */
export function BarsFields({ memberId, active, onActive }: Props): ReactElement {
  const { update } = useOpenJob();
  const { bars, sized } = useBars(memberId);
  const { form, reading } = bars;
  const needsLook = ({ key }: Field): boolean => Boolean(reading.fields[key].error ?? reading.fields[key].doubt);
  const isDue = (extra: Extra): boolean => isInUse(extra, sized.member.reinforcement) || extra.fields.some(needsLook);
  // An extra stays on the page once it is there, though its fields are emptied.
  const [added, setAdded] = useState<string[]>([]);
  const [focus, setFocus] = useState<string>();
  const due = form.extras.filter((extra) => !added.includes(extra.name) && isDue(extra));
  if (due.length > 0) setAdded([...added, ...due.map(({ name }) => name)]);

  const add = useStableCallback(({ name, fields, start }: Extra) => {
    setAdded([...added, name]);
    setFocus(fields[0].key);
    if (start) update((now) => enterBars(now, memberId, start));
  });
  const offered = useAfterTyping(form.extras.filter(({ name }) => !added.includes(name)));
  const hasExamples = bars.examples !== undefined;
  const ruleNeedsLook = form.rules.some(needsLook);
  return (
    <>
      <Card>
        <Fields memberId={memberId} active={active} onActive={onActive} added={added} focus={focus} />
        {hasExamples && (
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
      <Disclosure title="Rules" summary="Customary ends, lengths and laps" forceOpen={ruleNeedsLook}>
        <Fields memberId={memberId} onActive={onActive} />
      </Disclosure>
    </>
  );
}
