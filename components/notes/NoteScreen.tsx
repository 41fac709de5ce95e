import { useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from '@/components/common/keyboard';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { TextBox } from '@/components/common/TextBox';
import { useEditor } from '@/components/saving/useEditor';
import { LIMITS } from '@/constants/limits';
import { useNote } from '@/hooks/useNote';
import type { OpenProject } from '@/stores/projects';
import { ok } from '@/types/result';
import type { NoteEditorHandle, NoteFormat } from './editorPage';
import { FormatBar } from './FormatBar';
import { NoteEditor } from './NoteEditor';

/** Edits the note that the route names, or makes one with that id. */
export function NoteScreen({ project, notes }: OpenProject): ReactElement {
  const { noteId } = useLocalSearchParams<{ noteId: string }>();
  const note = useNote(
    project.id,
    noteId,
    notes.find(({ id }) => id === noteId),
  );
  const editor = useRef<NoteEditorHandle>(null);
  const [formats, setFormats] = useState<NoteFormat[]>([]);
  // The keyboard covers the home bar, so the room kept for that is given back.
  const { bottom } = useSafeAreaInsets();
  // Going back waits for the last words to be stored, and asks first if they cannot be.
  const { onBack: ask, commit } = useEditor(true);
  const leave = async (): Promise<void> => ((await note.flush()) ? commit(async () => ok(undefined)) : ask?.());

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={{ flex: 1 }}>
      <Screen
        header={<StackHeader title="Note" subtitle={project.name} onBack={ask && (() => void leave())} />}
        pinned={
          note.error !== undefined && (
            <Notice tone="error" text={note.error}>
              <Button label="Try again" onPress={() => void note.flush()} />
            </Notice>
          )
        }
      >
        <View className="flex-row border-b border-line bg-card px-1">
          <TextBox
            aria-label="Title"
            placeholder="Title"
            maxLength={LIMITS.description}
            value={note.title}
            onChangeText={(title) => note.edit({ title })}
          />
        </View>
        <NoteEditor
          ref={editor}
          html={note.contentHtml}
          onChange={(contentHtml) => note.edit({ contentHtml })}
          onFormats={setFormats}
        />
        <FormatBar active={formats} onToggle={(format) => editor.current?.toggle(format)} />
      </Screen>
    </KeyboardAvoidingView>
  );
}
