import { useEffect, useRef, useState } from 'react';
import { sanitiseNote } from '@/functions/notes/sanitise';
import { hasText } from '@/functions/notes/summary';
import { flushPending, writeSoon } from '@/stores/pending';
import { saveNote } from '@/stores/projects';
import type { Note } from '@/types/note';

type Text = Pick<Note, 'title' | 'contentHtml'>;

interface OpenNote extends Text {
  edit: (change: Partial<Text>) => void;
  /** Why the last write failed. */
  error?: string;
  /** Writes any waiting edit now, and says whether all is stored. */
  flush: () => Promise<boolean>;
}

/** A note that saves itself as it is typed. A new one is not stored until it has some text. */
export function useNote(projectId: string, id: string, stored: Note | undefined): OpenNote {
  const [text, setText] = useState<Text>(() => ({
    title: stored?.title ?? '',
    contentHtml: sanitiseNote(stored?.contentHtml ?? ''),
  }));
  const [error, setError] = useState<string>();
  const latest = useRef({ text, exists: stored !== undefined, unsaved: false });
  const key = `note:${id}`;
  useEffect(() => () => void flushPending(key), [key]);

  async function write(): Promise<void> {
    const { text: typed, exists } = latest.current;
    const contentHtml = sanitiseNote(typed.contentHtml);
    const blank = !exists && !typed.title.trim() && !hasText(contentHtml);
    const saved = blank ? undefined : await saveNote({ id, projectId, title: typed.title, contentHtml });
    setError(saved?.ok === false ? saved.error : undefined);
    if (saved?.ok) latest.current.exists = true;
    if (saved?.ok !== false && latest.current.text === typed) latest.current.unsaved = false;
  }

  function edit(change: Partial<Text>): void {
    latest.current.text = { ...latest.current.text, ...change };
    latest.current.unsaved = true;
    setText(latest.current.text);
    writeSoon(key, write);
  }

  async function flush(): Promise<boolean> {
    if (latest.current.unsaved) writeSoon(key, write);
    await flushPending(key);
    return !latest.current.unsaved;
  }

  return { ...text, edit, error, flush };
}
