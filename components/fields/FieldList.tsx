import { useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View, type TextInput } from 'react-native';
import type { Field, Reading } from '@/calculators/fields/types';
import { Card } from '@/components/common/Card';
import { rememberEntry } from '@/stores/settings';
import type { Entry } from '@/types/measure';
import { ChoiceInput } from './ChoiceInput';
import { TypedInput } from './TypedInput';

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

function bySection(fields: readonly Field[]): Field[][] {
  const sections: Field[][] = [];
  fields.forEach((field, at) =>
    at > 0 && fields[at - 1].section === field.section ? sections.at(-1)!.push(field) : sections.push([field]),
  );
  return sections;
}

function Stack({ children }: { children: ReactNode }): ReactElement {
  return <View className="gap-3">{children}</View>;
}

/** The controls for a list of fields. Only the field that changed is drawn again. */
export function FieldList({
  fields,
  reading,
  onChange,
  onActive,
  onSubmit,
  autoFocus,
  showMissing,
  bare,
}: Props): ReactElement {
  const inputs = useRef(new Map<string, TextInput | null>());
  const typedKeys = fields.filter(({ kind }) => kind !== 'choice').map(({ key }) => key);
  const register = (key: string, input: TextInput | null): void => void inputs.current.set(key, input);

  const change = (key: string, entry: Entry): void => {
    onChange(key, entry);
    if (fields.find((field) => field.key === key)?.remember) rememberEntry(key, entry);
  };
  const next = (key: string): void => {
    const following = inputs.current.get(typedKeys[typedKeys.indexOf(key) + 1]);
    if (following) return following.focus();
    Keyboard.dismiss();
    onSubmit?.();
  };

  const control = (field: Field): ReactElement => {
    const { entry, error, doubt, understood } = reading.fields[field.key];
    if (field.kind === 'choice')
      return <ChoiceInput key={field.key} field={field} value={entry.text} error={error} onChange={change} />;
    const missing = showMissing && !field.optional && !entry.text.trim();
    return (
      <TypedInput
        key={field.key}
        field={field}
        text={entry.text}
        unit={entry.unit}
        error={missing ? 'Required' : error}
        doubt={doubt}
        understood={understood}
        last={field.key === typedKeys.at(-1)}
        autoFocus={field.key === autoFocus}
        onChange={change}
        onActive={onActive}
        onNext={next}
        onInput={register}
      />
    );
  };

  return (
    <Stack>
      {bare
        ? fields.map(control)
        : bySection(fields).map((section, at) => (
            <Card key={at} title={section[0].section}>
              {section.map(control)}
            </Card>
          ))}
    </Stack>
  );
}
