import { memo, useState, type ReactElement } from 'react';
import isEqual from 'react-fast-compare';
import { Keyboard, View, type TextInput } from 'react-native';
import type { Field, Reading } from '@/calculators/fields/types';
import { Card } from '@/components/common/Card';
import { useStableCallback } from '@/hooks/useStableCallback';
import type { Entry } from '@/types/measure';
import { arrangeControls, type ControlSection } from './controls';
import { FieldRow, type FieldActions } from './FieldRow';

interface Props {
  /** The fields to show: all of the reading's, or some. */
  fields: readonly Field[];
  reading: Reading;
  onChange: (key: string, entry: Entry) => void;
  /** Told the key of the field being edited, and undefined when it is left. */
  onActive?: (key: string | undefined) => void;
  /** The Done key of the last field. */
  onSubmit?: () => void;
  /** The key of a field to focus at first. */
  autoFocus?: string;
  /** Marks the required fields that are empty, as after an attempt to save. */
  showMissing?: boolean;
  /** No cards, for use inside a card or a sheet. */
  bare?: boolean;
}

const Section = memo(function Section({
  title,
  rows,
  bare,
  actions,
}: ControlSection & { bare?: boolean; actions: FieldActions }): ReactElement {
  const drawn = rows.map((controls) => <FieldRow key={controls[0].key} controls={controls} actions={actions} />);
  return bare ? <>{drawn}</> : <Card title={title}>{drawn}</Card>;
}, isEqual);

/** The controls for a list of fields. Only a field that changed is drawn again, so no prop needs to be stable. */
export function FieldList(props: Props): ReactElement {
  const { fields, reading, autoFocus, showMissing, bare } = props;
  const [inputs] = useState(() => new Map<string, TextInput | null>());
  const onChange = useStableCallback(props.onChange);
  const onActive = useStableCallback((key?: string) => props.onActive?.(key));
  const onNext = useStableCallback((key: string) => {
    const typedKeys = fields.filter(({ kind }) => kind !== 'choice').map((field) => field.key);
    const following = inputs.get(typedKeys[typedKeys.indexOf(key) + 1]);
    if (following) return following.focus();
    Keyboard.dismiss();
    props.onSubmit?.();
  });
  const [actions] = useState<FieldActions>({
    onChange,
    onActive,
    onNext,
    onInput: (key, input) => void inputs.set(key, input),
  });

  return (
    <View className="gap-3">
      {arrangeControls(fields, reading, { autoFocus, showMissing }).map((section, at) => (
        <Section key={at} {...section} bare={bare} actions={actions} />
      ))}
    </View>
  );
}
