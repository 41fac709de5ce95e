import { useState, type ReactElement } from 'react';
import { readFields } from '@/calculators/fields/read';
import { PROJECT_NAME } from '@/calculators/records/project';
import { Button } from '@/components/common/Button';
import { Row } from '@/components/common/Row';
import { ShortList } from '@/components/common/ShortList';
import { Text } from '@/components/common/Text';
import { FieldList } from '@/components/fields/FieldList';
import { projectFacts, projectText, updatedText } from '@/components/projects/labels';
import { useSavePreview } from '@/hooks/useSavePreview';
import { useProjects } from '@/stores/projects';
import type { Destination, Saving } from '@/stores/saving';
import type { Entries } from '@/types/measure';
import type { ProjectSummary } from '@/types/summary';

const FIELDS = [PROJECT_NAME];

interface Props {
  saving: Saving;
  busy: boolean;
  onPick: (destination: Destination) => void;
}

function NewProject({ saving, busy, onPick }: Props): ReactElement {
  const [entries, setEntries] = useState<Entries>({});
  const [tried, setTried] = useState(false);
  const effect = useSavePreview(saving, 'new');
  const reading = readFields(FIELDS, entries, saving.work.basis);
  const create = (): void => (reading.valid ? onPick({ to: 'new', name: reading.texts.name }) : setTried(true));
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
      {effect !== undefined && <Text variant="caption">{effect}</Text>}
      <Button
        kind="brand"
        label={saving.intent === 'boq' ? 'Create and add' : 'Create and save'}
        busy={busy}
        onPress={create}
      />
    </>
  );
}

function ProjectRow({ project, saving, onPick }: Props & { project: ProjectSummary }): ReactElement {
  const effect = useSavePreview(saving, 'project', project.id);
  return (
    <Row
      icon="folder-open"
      title={project.name}
      subtitle={[projectFacts(project) || updatedText(project.updatedAt), effect].filter(Boolean).join('\n')}
      onPress={() => onPick({ to: 'project', id: project.id })}
    />
  );
}

/** The projects, most recent first, and a name for a new one. */
export function ProjectPicker(props: Props): ReactElement {
  // The list is held as it was, so that no row moves under the thumb while a save reorders it.
  const [projects] = useState(useProjects((store) => store.summaries));
  const [naming, setNaming] = useState(projects.length === 0);
  if (naming) {
    return (
      <>
        <NewProject {...props} />
        {projects.length > 0 && (
          <Button kind="plain" label="Choose a project instead" onPress={() => setNaming(false)} />
        )}
      </>
    );
  }
  return (
    <>
      <Text variant="eyebrow">Project</Text>
      <ShortList items={projects} searchLabel="Search projects" textOf={projectText}>
        {(project) => <ProjectRow {...props} project={project} />}
      </ShortList>
      <Button icon="add" label="New project" onPress={() => setNaming(true)} />
    </>
  );
}
