import { memo, type ReactElement } from 'react';
import isEqual from 'react-fast-compare';
import { Platform, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Chips } from '@/components/common/Chips';
import { Text } from '@/components/common/Text';
import { useStableCallback } from '@/hooks/useStableCallback';
import type { Entry } from '@/types/measure';
import type { Control } from './controls';

interface Props {
  control: Control;
  /** It shares its row, so each message names it. */
  half: boolean;
  onChange: (key: string, entry: Entry) => void;
}

interface PresetsProps {
  label: string;
  labels: string[];
  chosen: number;
  onChoose: (at: string) => void;
}

/** It is given only the labels, since a preset's entry may follow each key. */
const Presets = memo(function Presets({ label, labels, chosen, onChoose }: PresetsProps): ReactElement {
  const options = labels.map((one, at) => ({ value: String(at), label: one }));
  return (
    <View className="mt-1 w-full">
      <Chips label={`${label} presets`} options={options} value={String(chosen)} onChange={onChoose} />
    </View>
  );
}, isEqual);

/** A phone leaves room under the focused field for a message and its cure. A browser has to be asked. */
function scrollToMessage(row: View | null): void {
  if (Platform.OS === 'web') (row as unknown as HTMLElement | null)?.scrollIntoView({ block: 'nearest' });
}

/** What stands under a field: its error, its doubt with the cure or its help, and its presets. */
export const FieldNotes = memo(function FieldNotes({ control, half, onChange }: Props): ReactElement {
  const { key, label, focused, error, doubt, cure, presets, preset } = control;
  const choose = useStableCallback((at: string) => onChange(key, presets![Number(at)].entry));
  const message = error ?? doubt ?? control.help;
  return (
    <>
      {message ? (
        <View
          ref={focused && (error ?? doubt) ? scrollToMessage : undefined}
          className="w-full flex-row items-center gap-2"
        >
          <Text
            variant="caption"
            role={error ? 'alert' : undefined}
            color={error ? 'error' : doubt ? 'warning' : undefined}
            className="flex-1"
          >
            {half ? `${label}: ${message}` : message}
          </Text>
          {/* A slip of the unit often shows first as an error, such as an edge wider than its slab. */}
          {cure ? <Button label={`${cure.label}?`} onPress={() => onChange(key, cure.entry)} /> : null}
        </View>
      ) : null}
      {presets?.length ? (
        <Presets label={label} labels={presets.map((one) => one.label)} chosen={preset} onChoose={choose} />
      ) : null}
    </>
  );
}, isEqual);
