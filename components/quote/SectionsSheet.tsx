import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { readFields } from '@/calculators/fields/read';
import { sectionNameField, unusedSectionNames } from '@/calculators/records/quote';
import { Button, IconButton } from '@/components/common/Button';
import { Chips } from '@/components/common/Chips';
import { Notice } from '@/components/common/Notice';
import { Row } from '@/components/common/Row';
import { Sheet } from '@/components/common/Sheet';
import { accepted } from '@/components/common/toast';
import { FieldList } from '@/components/fields/FieldList';
import { LIMITS } from '@/constants/limits';
import { formatMoney, sumOf } from '@/functions/billing/money';
import { counted } from '@/functions/measure/format';
import { newId } from '@/functions/newId';
import { moveSection, addSection, sectionFinder } from '@/functions/quote/sections';
import { totalsOf } from '@/functions/quote/totals';
import { useBasis } from '@/hooks/useBasis';
import { useBusy } from '@/hooks/useBusy';
import { changeProject } from '@/stores/projects';
import type { Project } from '@/types/project';
import type { Section } from '@/types/quote';
import { SectionSheet } from './SectionSheet';
import { SomeRows } from './SomeRows';
import type { BillSheetProps } from './types';

function NewSection({ project, onAdded }: { project: Project; onAdded: (id: string) => void }): ReactElement {
  const [entry, setEntry] = useState({ text: '' });
  const [tried, setTried] = useState(false);
  const [busy, run] = useBusy();
  const names = project.sections?.map(({ name }) => name) ?? [];
  const fields = [sectionNameField('New section', names)];
  const reading = readFields(fields, { name: entry }, useBasis());
  const add = (name: string): void =>
    run(async () => {
      const id = newId();
      if (accepted(await changeProject(project.id, (stored) => addSection(stored, { id, name })))) onAdded(id);
    });
  const addTyped = (): void => (reading.valid ? add(reading.texts.name) : setTried(true));
  if (names.length >= LIMITS.sections)
    return <Notice tone="info" text={`A project holds at most ${LIMITS.sections} sections.`} />;
  const usual = unusedSectionNames(names).map((name) => ({ value: name, label: name }));
  return (
    <>
      <FieldList
        bare
        fields={fields}
        reading={reading}
        showMissing={tried}
        onChange={(_, typed) => setEntry(typed)}
        onSubmit={addTyped}
      />
      {usual.length > 0 && <Chips label="Usual sections" options={usual} value={undefined} onChange={add} />}
      <Button kind="brand" icon="add" label="Add section" busy={busy} onPress={addTyped} />
    </>
  );
}

/** A project's sections in their order. A new one, or one that is tapped, opens to what it holds. */
export function SectionsSheet({ project, calculations, onClose }: BillSheetProps): ReactElement {
  const { id, items, currency, sections = [] } = project;
  const { decimalMark } = useBasis();
  const [openId, setOpenId] = useState<string>();
  const open = sections.find((section) => section.id === openId);
  if (open)
    return (
      <SectionSheet project={project} calculations={calculations} section={open} onClose={() => setOpenId(undefined)} />
    );

  const sectionOf = sectionFinder(sections);
  const { lines } = totalsOf(project);
  function summaryOf(section: Section): string {
    const amounts = lines.filter((_, at) => sectionOf(items[at]) === section).map(({ amount }) => amount);
    const sum = formatMoney(sumOf(amounts), currency, decimalMark);
    return amounts.length > 0 ? `${counted(amounts.length, 'line', decimalMark)} · ${sum}` : 'No lines yet';
  }
  const move = (section: Section, by: -1 | 1): void =>
    void changeProject(id, (stored) => moveSection(stored, section.id, by)).then(accepted);

  return (
    <Sheet title="Sections" subtitle="Parts of the job, each with its own total" onClose={onClose}>
      {sections.length > 0 && (
        <SomeRows items={sections}>
          {(section, at) => (
            <Row
              title={section.name}
              subtitle={summaryOf(section)}
              onPress={() => setOpenId(section.id)}
              trailing={
                <View className="flex-row">
                  <IconButton
                    kind="bare"
                    icon="arrow-up"
                    label={`Move ${section.name} up`}
                    disabled={at === 0}
                    onPress={() => move(section, -1)}
                  />
                  <IconButton
                    kind="bare"
                    icon="arrow-down"
                    label={`Move ${section.name} down`}
                    disabled={at === sections.length - 1}
                    onPress={() => move(section, 1)}
                  />
                </View>
              }
            />
          )}
        </SomeRows>
      )}
      <NewSection project={project} onAdded={setOpenId} />
    </Sheet>
  );
}
