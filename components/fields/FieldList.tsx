import { memo, useState, type ReactElement } from 'react';
import isEqual from 'react-fast-compare';
import { Keyboard, View, type TextInput } from 'react-native';
import type { Field, Reading } from '@/calculators/fields/types';
import { Card } from '@/components/common/Card';
import { useSettled } from '@/hooks/useSettled';
import { useStableCallback } from '@/hooks/useStableCallback';
import type { Entry } from '@/types/measure';
import { arrangeControls, errorOf, type ControlSection, type FieldActions } from './controls';
import { FocusedText } from './FieldBox';
import { FieldRow } from './FieldRow';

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

interface SectionsProps extends Pick<Props, 'bare'> {
  sections: ControlSection[];
  actions: FieldActions;
}

const Section = memo(function Section({
  title,
  rows,
  bare,
  actions,
}: ControlSection & Omit<SectionsProps, 'sections'>): ReactElement {
  const drawn = rows.map((controls) => <FieldRow key={controls[0].key} controls={controls} actions={actions} />);
  return bare ? <>{drawn}</> : <Card title={title}>{drawn}</Card>;
}, isEqual);

const Sections = memo(function Sections({ sections, bare, actions }: SectionsProps): ReactElement {
  return (
    <View className="gap-3">
      {sections.map((section, at) => (
        <Section key={at} {...section} bare={bare} actions={actions} />
      ))}
    </View>
  );
}, isEqual);

/** The controls for a list of fields. Only a field that changed is drawn again, so no prop needs to be stable. */
export function FieldList(props: Props): ReactElement {
  const { fields, reading, autoFocus, showMissing, bare } = props;
  const [inputs] = useState(() => new Map<string, TextInput | null>());
  const [focused, setFocused] = useState<string>();
  const inFocus = fields.find(({ key }) => key === focused);
  // A field that is taken away while it has the focus is never blurred.
  if (focused && !inFocus) setFocused(undefined);
  const read = inFocus && reading.fields[inFocus.key];
  const text = read?.entry.text ?? '';
  const error = useSettled(read && errorOf(inFocus, read, showMissing), text, focused);
  const doubt = useSettled(read?.doubt, text, focused);

  const onChange = useStableCallback(props.onChange);
  const onUnit = useStableCallback((key: string, unit: string) =>
    onChange(key, { text: reading.fields[key].entry.text, unit }),
  );
  const onActive = useStableCallback((key: string, active: boolean) => {
    setFocused((now) => (active ? key : now === key ? undefined : now));
    props.onActive?.(active ? key : undefined);
  });
  const onNext = useStableCallback((key: string) => {
    const typedKeys = fields.filter(({ kind }) => kind !== 'choice').map((field) => field.key);
    const following = inputs.get(typedKeys[typedKeys.indexOf(key) + 1]);
    if (following) return following.focus();
    Keyboard.dismiss();
    props.onSubmit?.();
  });
  const [actions] = useState<FieldActions>({
    onChange,
    onUnit,
    onActive,
    onNext,
    onInput: (key, input) => void inputs.set(key, input),
  });

  const sections = arrangeControls(fields, reading, {
    focused: inFocus && { key: inFocus.key, error, doubt },
    autoFocus,
    showMissing,
  });
  return (
    <FocusedText value={text}>
      <Sections sections={sections} bare={bare} actions={actions} />
    </FocusedText>
  );
}
