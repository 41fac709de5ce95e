import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { readFields } from '@/calculators/fields/read';
import { sectionNameField } from '@/calculators/records/quote';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { accepted } from '@/components/common/toast';
import { FieldList } from '@/components/fields/FieldList';
import { confirmDelete } from '@/components/saving/confirmDelete';
import { exemptText } from '@/functions/quote/quote';
import { changeSection, placeCalculation, placeLine, removeSection, sectionFinder } from '@/functions/quote/sections';
import { useBasis } from '@/hooks/useBasis';
import { cancelPending, flushPending, writeSoon } from '@/stores/pending';
import { changeProject } from '@/stores/projects';
import type { Entry } from '@/types/measure';
import type { Project } from '@/types/project';
import type { Section } from '@/types/quote';
import { CheckRow } from './CheckRow';
import { SomeRows } from './SomeRows';
import type { BillSheetProps } from './types';

/** One section: its name, what it holds and whether it is taxed. Each change is saved as it is made. */
export function SectionSheet({
  project,
  calculations,
  section,
  onClose,
}: BillSheetProps & { section: Section }): ReactElement {
  const { items, sections = [] } = project;
  const basis = useBasis();
  const [entry, setEntry] = useState<Entry>({ text: section.name });
  const others = sections.filter(({ id }) => id !== section.id).map(({ name }) => name);
  const fields = [sectionNameField('Name', others)];
  const save = (change: (stored: Project) => Project): Promise<unknown> =>
    changeProject(project.id, change).then(accepted);

  const pending = `section:${section.id}`;
  function rename(typed: Entry): void {
    setEntry(typed);
    const { valid, texts } = readFields(fields, { name: typed }, basis);
    if (valid) writeSoon(pending, () => save((stored) => changeSection(stored, section.id, { name: texts.name })));
    else cancelPending(pending);
  }
  const close = (): void => void flushPending(pending).then(onClose);
  const remove = (): Promise<void> =>
    confirmDelete(
      section.name,
      () => changeProject(project.id, (stored) => removeSection(stored, section.id)),
      'Its lines stay in the BOQ, in no section.',
    );

  const sectionOf = sectionFinder(sections);
  const held = [
    ...[...calculations]
      .sort((a, b) => a.createdAt.localeCompare(b.createdAt))
      .map(({ id, title, summary }) => ({
        id,
        title,
        summary,
        now: sectionOf({ calculationId: id }),
        place: placeCalculation,
      })),
    ...items
      // Work that follows a quantity can stand apart from its calculation, as labour often does.
      .filter((item) => !item.calculationId || item.sectionId || (item.measure && sectionOf(item) !== section))
      .map((item) => ({
        id: item.id,
        title: item.description,
        summary: calculations.find(({ id }) => id === item.calculationId)?.title ?? '',
        now: sectionOf(item),
        place: placeLine,
      })),
  ];

  return (
    <Sheet title={section.name} subtitle="Tick what belongs in this section" onClose={close}>
      {held.length > 0 ? (
        <SomeRows items={held}>
          {({ id, title, summary, now, place }) => (
            <CheckRow
              title={title}
              subtitle={now && now !== section ? `In ${now.name}` : summary}
              checked={now === section}
              onChange={(checked) => void save((stored) => place(stored, id, checked ? section.id : undefined))}
            />
          )}
        </SomeRows>
      ) : (
        <Text color="secondary">This project has no calculations or lines yet.</Text>
      )}
      <FieldList
        bare
        showMissing
        fields={fields}
        reading={readFields(fields, { name: entry }, basis)}
        onChange={(_, typed) => rename(typed)}
      />
      {(project.taxPct > 0 || section.exempt) && (
        <Card flush>
          <CheckRow
            title={exemptText(project)}
            subtitle="None of this section’s lines is taxed"
            checked={section.exempt ?? false}
            onChange={(exempt) =>
              void save((stored) => changeSection(stored, section.id, { exempt: exempt || undefined }))
            }
          />
        </Card>
      )}
      <View className="flex-row gap-3">
        <Button grow kind="danger" label="Delete section" onPress={() => void remove()} />
        <Button grow kind="brand" label="Done" onPress={close} />
      </View>
    </Sheet>
  );
}
