import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { FRESH_BASIS } from '@/calculators/basis';
import { text } from '@/calculators/fields/build';
import { readFields } from '@/calculators/fields/read';
import type { EditableCell, PreviewRow } from '@/calculators/importing/types';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Sheet } from '@/components/common/Sheet';
import { FieldList } from '@/components/fields/FieldList';
import { LIMITS } from '@/constants/limits';
import type { Entries } from '@/types/measure';

interface Props {
  row: PreviewRow;
  cells: readonly EditableCell[];
  /** Given the cells that were typed over. */
  onTake: (texts: Record<string, string>) => void;
  /** Absent for a row that is left out already. */
  onLeaveOut?: () => void;
  onClose: () => void;
}

const WIDE = ['member', 'heading', 'name', 'note'];

/** A row's cells as text, which is read as the file's own is. */
export function RowEditor({ row, cells, onTake, onLeaveOut, onClose }: Props): ReactElement {
  const [entries, setEntries] = useState<Entries>({});
  const fields = cells.map(({ role, label, text: initial }) =>
    text(role, label, LIMITS.lineDescription, { initial, optional: true, literal: true, half: !WIDE.includes(role) }),
  );
  const take = (): void => {
    onClose();
    if (row.heading && !entries.heading) return;
    onTake(Object.fromEntries(Object.entries(entries).map(([role, entry]) => [role, entry.text])));
  };
  return (
    <Sheet title={`Row ${row.at + 1}`} subtitle="The file itself is not changed" onClose={onClose}>
      {row.remark ? <Notice tone="warning" text={row.remark} /> : null}
      <FieldList
        bare
        fields={fields}
        reading={readFields(fields, entries, FRESH_BASIS)}
        onChange={(key, entry) => setEntries((typed) => ({ ...typed, [key]: entry }))}
        onSubmit={take}
      />
      <View className="flex-row gap-3">
        {onLeaveOut && (
          <Button
            grow
            label="Leave out"
            onPress={() => {
              onClose();
              onLeaveOut();
            }}
          />
        )}
        <Button grow kind="brand" label={row.heading ? 'Rename' : 'Use this row'} onPress={take} />
      </View>
    </Sheet>
  );
}
