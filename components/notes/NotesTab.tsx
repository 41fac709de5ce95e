import { format } from 'date-fns/format';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { Button, IconButton } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { Row } from '@/components/common/Row';
import { BODY } from '@/components/common/Screen';
import { confirmDelete } from '@/components/saving/confirmDelete';
import { newId } from '@/functions/newId';
import { noteTitle, tickCount } from '@/functions/notes/summary';

import { deleteNote, useProjects } from '@/stores/projects';
import type { Note } from '@/types/note';

const showNote = (projectId: string, noteId: string): void => router.navigate(`/projects/${projectId}/note/${noteId}`);

function NoteCard({ note }: { note: Note }): ReactElement {
  const title = noteTitle(note);
  const { done, all } = tickCount(note.contentHtml);
  const remove = (): Promise<void> => confirmDelete(title, () => deleteNote(note.projectId, note.id));
  return (
    <Card flush>
      <Row
        icon={all ? 'checkbox' : 'document-text'}
        tone="sand"
        title={title}
        subtitle={format(note.updatedAt, 'd MMM yyyy') + (all ? ` · ${done} of ${all} ticked` : '')}
        onPress={() => showNote(note.projectId, note.id)}
        trailing={
          <IconButton kind="bare" icon="trash-outline" label={`Delete ${title}`} onPress={() => void remove()} />
        }
      />
    </Card>
  );
}

export function NotesTab({ projectId }: { projectId: string }): ReactElement {
  const notes = useProjects((store) => store.open[projectId]?.notes) ?? [];
  const create = (): void => showNote(projectId, newId());
  return (
    <FlatList
      data={notes}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <NoteCard note={item} />}
      contentContainerStyle={[BODY, { gap: 8, paddingTop: 8 }]}
      ListEmptyComponent={
        <EmptyState
          icon="document-text-outline"
          title="No notes yet"
          text="Keep site instructions and checklists with the job."
        >
          <Button kind="brand" icon="add" label="New note" onPress={create} />
        </EmptyState>
      }
      ListFooterComponent={
        notes.length > 0 ? <Button kind="plain" icon="add" label="New note" onPress={create} /> : null
      }
    />
  );
}
