import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/common/Card';
import { Segments } from '@/components/common/Segments';
import { Text } from '@/components/common/Text';
import { sectionFinder } from '@/functions/quote/sections';
import type { BoqItem, Project } from '@/types/project';
import { SectionChips } from './SectionChips';

type Place = Pick<BoqItem, 'sectionId' | 'exempt'>;

interface Props {
  project: Project;
  item: Place & Pick<BoqItem, 'calculationId'>;
  onChange: (place: Place) => void;
}

const TAXING = [
  { value: 'taxed', label: 'Taxed' },
  { value: 'exempt', label: 'Exempt' },
];

/** A line's section, and whether it is taxed. Each shows only in a project that has such a thing. */
export function LinePlace({ project, item, onChange }: Props): ReactElement | null {
  const { sections = [], taxPct, taxName = 'Tax' } = project;
  const { sectionId, exempt, calculationId } = item;
  const taxable = taxPct > 0 || exempt === true;
  if (sections.length === 0 && !taxable) return null;
  const sectionOf = sectionFinder(sections);
  const [section, inherited] = [sectionOf(item), sectionOf({ calculationId })];
  return (
    <Card>
      <SectionChips
        sections={sections}
        value={section?.id}
        required={inherited !== undefined}
        onChange={(id) => onChange({ exempt, sectionId: id === inherited?.id ? undefined : id })}
      />
      {taxable && (
        <View className="gap-1">
          <Text variant="label">{taxName}</Text>
          {section?.exempt ? (
            <Text variant="caption">{`All of ${section.name} is exempt.`}</Text>
          ) : (
            <Segments
              label={taxName}
              options={TAXING}
              value={exempt ? 'exempt' : 'taxed'}
              onChange={(chosen) => onChange({ sectionId, exempt: chosen === 'exempt' || undefined })}
            />
          )}
        </View>
      )}
    </Card>
  );
}
