import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chips } from '@/components/common/Chips';
import { Text } from '@/components/common/Text';
import type { Section } from '@/types/quote';

interface Props {
  sections: readonly Section[] | undefined;
  value: string | undefined;
  onChange: (sectionId: string | undefined) => void;
  /** What choosing no section is called. */
  none?: string;
  required?: boolean;
}

/** Chooses one of a project's sections. It draws nothing while there are none. */
export function SectionChips({ sections, value, onChange, none = 'None', required }: Props): ReactElement | null {
  if (!sections?.length) return null;
  const options = sections.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <View className="gap-1">
      <Text variant="label">Section</Text>
      <Chips
        label="Section"
        options={required ? options : [{ value: '', label: none }, ...options]}
        value={value ?? ''}
        onChange={(id) => onChange(id || undefined)}
      />
    </View>
  );
}
