import { useState, type ReactElement } from 'react';
import { readFields } from '@/calculators/fields/read';
import { PROJECT_NAME } from '@/calculators/records/project';
import { Button } from '@/components/common/Button';
import { Row } from '@/components/common/Row';
import { ShortList } from '@/components/common/ShortList';
import { Text } from '@/components/common/Text';
import { FieldList } from '@/components/fields/FieldList';
import { projectFacts, projectText, updatedText } from '@/components/projects/labels';
import { useBasis } from '@/hooks/useBasis';
import { useProjects } from '@/stores/projects';
import type { Entries } from '@/types/measure';

const FIELDS = [PROJECT_NAME];

interface Props {
  heading: string;
  /** The project that already holds this very calculation. It comes first. */
  linkedId?: string;
  createLabel: string;
  busy: boolean;
  onPick: (id: string) => void;
  onCreate: (name: string) => void;
}

/** The projects, most recent first, and a name for a new one. */
export function ProjectPicker({ heading, linkedId, createLabel, busy, onPick, onCreate }: Props): ReactElement {
  // The list is held as it was, so that no row moves under the thumb while a save reorders it.
  const [projects] = useState(() =>
    [...useProjects.getState().summaries].sort((a, b) => Number(b.id === linkedId) - Number(a.id === linkedId)),
  );
  const [naming, setNaming] = useState(projects.length === 0);
  const [entries, setEntries] = useState<Entries>({});
  const [tried, setTried] = useState(false);
  const reading = readFields(FIELDS, entries, useBasis());
  const create = (): void => (reading.valid ? onCreate(reading.texts.name) : setTried(true));

  if (naming) {
    return (
      <>
        <FieldList
          bare
          fields={FIELDS}
          reading={reading}
          autoFocus="name"
          showMissing={tried}
          onChange={(key, entry) => setEntries({ [key]: entry })}
          onSubmit={create}
        />
        <Button kind="brand" label={createLabel} busy={busy} onPress={create} />
        {projects.length > 0 && (
          <Button kind="plain" label="Choose a project instead" onPress={() => setNaming(false)} />
        )}
      </>
    );
  }
  return (
    <>
      <Text variant="eyebrow">{heading}</Text>
      <ShortList items={projects} searchLabel="Search projects" textOf={projectText}>
        {(project) => (
          <Row
            icon={project.id === linkedId ? 'checkmark-circle' : 'folder-open'}
            title={project.name}
            subtitle={
              project.id === linkedId ? 'Already saved here' : projectFacts(project) || updatedText(project.updatedAt)
            }
            onPress={() => onPick(project.id)}
          />
        )}
      </ShortList>
      <Button icon="add" label="New project" onPress={() => setNaming(true)} />
    </>
  );
}
