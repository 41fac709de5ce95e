import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import type { Preview } from '@/calculators/importing/types';
import { Card } from '@/components/common/Card';
import { Chips } from '@/components/common/Chips';
import { Icon } from '@/components/common/Icon';
import { PressCover } from '@/components/common/PressCover';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';

type Props = Pick<Preview, 'columns' | 'roles'> & { onChange: (column: number, role: string) => void };

const UNUSED = { value: '', label: 'Not used' };

/** Each of the file's columns, with what it is taken for. A tap changes that. */
export function ColumnStrip({ columns, roles, onChange }: Props): ReactElement {
  const [open, setOpen] = useState<Preview['columns'][number]>();
  const options = [UNUSED, ...roles];
  return (
    <Card flush title="Columns" action={<Text variant="caption">Tap one to change it</Text>}>
      <ScrollView horizontal contentContainerStyle={{ gap: 8, padding: 12 }}>
        {columns.map((column) => {
          const taken = options.find(({ value }) => value === column.role)?.label;
          return (
            <View key={column.at} className="min-w-24 max-w-44 overflow-hidden rounded-md border border-line">
              <View
                className={clsx(
                  'flex-row items-center justify-between gap-1 px-2 py-1.5',
                  column.role ? 'bg-tint' : 'bg-well',
                )}
              >
                <Text variant="chip" color={column.role ? 'deep' : 'secondary'} className="shrink">
                  {taken}
                </Text>
                <Icon name="chevron-down" size={14} color={column.role ? 'deep' : 'secondary'} />
              </View>
              <View className="px-2 py-1.5">
                <Text variant="chip" numberOfLines={1}>
                  {column.label}
                </Text>
                <Text variant="caption" numberOfLines={1}>
                  {column.sample || 'Empty'}
                </Text>
              </View>
              <PressCover label={`${column.label}: ${taken}`} hint={column.sample} onPress={() => setOpen(column)} />
            </View>
          );
        })}
      </ScrollView>
      {open && (
        <Sheet title={open.label} subtitle={open.sample} onClose={() => setOpen(undefined)}>
          <Chips
            wrap
            label="This column holds"
            options={options}
            value={open.role}
            onChange={(role) => {
              setOpen(undefined);
              onChange(open.at, role);
            }}
          />
        </Sheet>
      )}
    </Card>
  );
}
