import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { BackupReminder } from '@/components/backup/BackupReminder';
import { ProgressBar } from '@/components/backup/ProgressBar';
import { UnreadableNotice } from '@/components/backup/UnreadableNotice';
import { useRestore } from '@/components/backup/useRestore';
import { Button, IconButton } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Notice } from '@/components/common/Notice';
import { BODY, Screen } from '@/components/common/Screen';
import { SearchBox } from '@/components/common/SearchBox';
import { TabHeader } from '@/components/common/TabHeader';
import { counted } from '@/functions/measure/format';
import { search } from '@/functions/search';
import { useProjects } from '@/stores/projects';
import { projectText } from './labels';
import { ProjectCard } from './ProjectCard';

const SEARCH_FROM = 6;

const OPEN_FILE = 'Open a shared project';

const create = (): void => router.navigate('/projects/new');

export function ProjectsScreen(): ReactElement {
  const projects = useProjects((store) => store.summaries);
  const [query, setQuery] = useState('');
  const file = useRestore('projects');
  const found = search(projects, query, projectText);
  const any = projects.length > 0;
  return (
    <Screen
      overTabs
      header={
        <TabHeader
          icon="folder-open"
          title="Projects"
          caption={any ? counted(projects.length, 'project') : 'Calculations, bills and notes'}
          action={
            any && (
              <View className="flex-row gap-2">
                <IconButton
                  icon="download-outline"
                  label={OPEN_FILE}
                  disabled={!!file.progress}
                  onPress={file.choose}
                />
                <Button kind="brand" icon="add" label="Create" onPress={create} />
              </View>
            )
          }
        >
          {(projects.length >= SEARCH_FROM || query !== '') && (
            <SearchBox label="Search projects" value={query} onChange={setQuery} />
          )}
        </TabHeader>
      }
    >
      <FlatList
        data={found}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ProjectCard project={item} />}
        contentContainerStyle={[BODY, { paddingTop: 4 }]}
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        ListHeaderComponent={
          <View className="gap-3">
            {file.progress && <ProgressBar {...file.progress} />}
            {file.error && <Notice tone="error" text={file.error} />}
            <UnreadableNotice kinds={['project']} />
            <BackupReminder />
          </View>
        }
        ListEmptyComponent={
          any ? (
            <EmptyState icon="search" title="No project matches" text="Try part of its name, client or location." />
          ) : (
            <EmptyState
              icon="folder-open-outline"
              title="No projects yet"
              text="A project holds a job’s calculations, its bill of quantities and your notes."
            >
              <Button kind="brand" icon="add" label="Create" onPress={create} />
              <Button kind="plain" label={OPEN_FILE} disabled={!!file.progress} onPress={file.choose} />
            </EmptyState>
          )
        }
      />
      {file.sheet}
    </Screen>
  );
}
