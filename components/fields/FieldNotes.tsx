import { memo, type ReactElement } from 'react';
import isEqual from 'react-fast-compare';
import { View } from 'react-native';
import type { Preset } from '@/calculators/fields/types';
import { Button } from '@/components/common/Button';
import { Chips } from '@/components/common/Chips';
import { KEEP_FOCUS } from '@/components/common/KeyBar';
import { Text } from '@/components/common/Text';
import { useSettled } from '@/hooks/useSettled';
import type { Entry } from '@/types/measure';
import type { Control } from './controls';

interface Props {
  control: Control;
  echo?: string;
  /** It shares its row, so each message names it. */
  half: boolean;
  onChange: (key: string, entry: Entry) => void;
}

interface PresetsProps extends Pick<Props, 'onChange'> {
  fieldKey: string;
  label: string;
  presets: Preset[];
  chosen: number;
}

const Presets = memo(function Presets({ fieldKey, label, presets, chosen, onChange }: PresetsProps): ReactElement {
  return (
    <View {...KEEP_FOCUS} className="mt-1 w-full">
      <Chips
        label={`${label} presets`}
        options={presets.map((preset, at) => ({ value: String(at), label: preset.label }))}
        value={String(chosen)}
        onChange={(at) => onChange(fieldKey, presets[Number(at)].entry)}
      />
    </View>
  );
}, isEqual);

/** What stands under a field: a long echo, its error, its doubt with the cure or its help, and its presets. */
export const FieldNotes = memo(function FieldNotes({ control, echo, half, onChange }: Props): ReactElement {
  const { key, label, text, focused, cure, presets, preset } = control;
  const error = useSettled(control.error, text, focused);
  const doubt = useSettled(control.doubt, text, focused);
  const message = error ?? doubt ?? control.help;
  return (
    <>
      {echo ? (
        <Text variant="chip" color="deep" className="w-full">
          {half ? `${label} = ${echo}` : `= ${echo}`}
        </Text>
      ) : null}
      {message ? (
        <View {...KEEP_FOCUS} className="w-full flex-row items-center gap-2">
          <Text
            variant="caption"
            role={error ? 'alert' : undefined}
            color={error ? 'error' : doubt ? 'warning' : undefined}
            className="flex-1"
          >
            {half ? `${label}: ${message}` : message}
          </Text>
          {!error && doubt && cure ? (
            <Button label={`${cure.label}?`} onPress={() => onChange(key, cure.entry)} />
          ) : null}
        </View>
      ) : null}
      {presets?.length ? (
        <Presets fieldKey={key} label={label} presets={presets} chosen={preset} onChange={onChange} />
      ) : null}
    </>
  );
}, isEqual);
