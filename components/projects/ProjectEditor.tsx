import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { readFields } from '@/calculators/fields/read';
import { PROJECT_FIELDS, projectDetails, projectEntries } from '@/calculators/records/project';
import { Button } from '@/components/common/Button';
import { Screen, ScrollBody } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { FieldList } from '@/components/fields/FieldList';
import { useEditor } from '@/components/saving/useEditor';
import { withCurrency } from '@/functions/billing/rates';
import { newId } from '@/functions/newId';
import { useBasis } from '@/hooks/useBasis';
import { changeProject, createProject } from '@/stores/projects';
import type { Project } from '@/types/project';

/** A new project takes the currency in Settings. */
const NEW_FIELDS = PROJECT_FIELDS.filter(({ key }) => key !== 'currency');

/** A project's name, client, location and currency. With no project, it makes one. */
export function ProjectEditor({ project }: { project?: Project }): ReactElement {
  const basis = useBasis();
  const [{ id, first }] = useState(() => ({
    id: project?.id ?? newId(),
    first: projectEntries(project ?? { name: '', currency: basis.currency }),
  }));
  const [entries, setEntries] = useState(first);
  const [tried, setTried] = useState(false);
  const reading = readFields(PROJECT_FIELDS, entries, basis);
  const { onBack, busy, commit } = useEditor(PROJECT_FIELDS.some(({ key }) => entries[key].text !== first[key].text));

  const save = (): void => {
    if (!reading.valid) return setTried(true);
    const details = projectDetails(reading);
    if (project)
      commit(() => changeProject(id, (stored) => ({ ...withCurrency(stored, details.currency), ...details })));
    else
      commit(
        () => createProject({ ...details, id }),
        () => router.replace(`/projects/${id}`),
      );
  };

  return (
    <Screen
      header={<StackHeader title={project ? 'Edit project' : 'New project'} onBack={onBack} />}
      footer={<Button grow kind="brand" label={project ? 'Save' : 'Create project'} busy={busy} onPress={save} />}
    >
      <ScrollBody>
        <FieldList
          fields={project ? PROJECT_FIELDS : NEW_FIELDS}
          reading={reading}
          autoFocus={project ? undefined : 'name'}
          showMissing={tried}
          onChange={(key, entry) => setEntries((now) => ({ ...now, [key]: entry }))}
          onSubmit={save}
        />
      </ScrollBody>
    </Screen>
  );
}
