import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { UnreadableNotice } from '@/components/backup/UnreadableNotice';
import { BoqTab } from '@/components/boq/BoqTab';
import { IconButton } from '@/components/common/Button';
import type { Option } from '@/components/common/Chips';
import { Screen } from '@/components/common/Screen';
import { Segments } from '@/components/common/Segments';
import { StackHeader } from '@/components/common/StackHeader';
import { NotesTab } from '@/components/notes/NotesTab';
import type { OpenProject } from '@/stores/projects';
import { CalculationsTab } from './CalculationsTab';
import { projectFacts } from './labels';
import type { ProjectTab } from './paths';
import { ProjectActions } from './ProjectActions';

const TABS: Option<ProjectTab>[] = [
  { value: 'calculations', label: 'Calculations' },
  { value: 'boq', label: 'BOQ' },
  { value: 'notes', label: 'Notes' },
];

export function ProjectScreen({ project, calculations }: OpenProject): ReactElement {
  const asked = useLocalSearchParams<{ tab?: string }>().tab;
  const tab = TABS.find(({ value }) => value === asked)?.value ?? 'calculations';
  const header = (
    <StackHeader title={project.name} subtitle={projectFacts(project)}>
      <IconButton
        icon="create-outline"
        label="Edit project"
        onPress={() => router.navigate(`/projects/${project.id}/edit`)}
      />
      <ProjectActions project={project} />
    </StackHeader>
  );
  const tabs = (
    <Segments label="Project" options={TABS} value={tab} onChange={(chosen) => router.setParams({ tab: chosen })} />
  );
  if (tab === 'boq')
    return <BoqTab key={project.id} project={project} calculations={calculations} header={header} tabs={tabs} />;
  return (
    <Screen
      header={header}
      pinned={
        <>
          {tabs}
          <UnreadableNotice projectId={project.id} />
        </>
      }
    >
      {tab === 'notes' ? (
        <NotesTab projectId={project.id} />
      ) : (
        <CalculationsTab project={project} calculations={calculations} />
      )}
    </Screen>
  );
}
