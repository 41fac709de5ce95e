import { useState, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { confirm } from '@/components/common/confirm';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { useImport, type ChooseImporter } from '@/hooks/useImport';
import { ChooseSource, type SourceWords } from './ChooseSource';
import { PreviewList } from './PreviewList';
import { ReadingProgress } from './ReadingProgress';

interface Props<Value> {
  title: string;
  words: SourceWords;
  importer: ChooseImporter<Value>;
  onAdd: (value: Value) => void;
  /** While `onAdd` is at work. */
  adding?: boolean;
  /** Takes over Back, where this is a page of another screen. */
  onClose?: () => void;
}

/** A file or pasted rows, then the preview of them. Nothing changes until the footer's button. */
export function ImportScreen<Value>({ title, words, importer, onAdd, adding, onClose }: Props<Value>): ReactElement {
  const { opened, percent, error, chooseFile, readText, correct, discard } = useImport(importer);
  const [pasted, setPasted] = useState('');
  const busy = percent !== undefined;
  const progress = busy && <ReadingProgress percent={percent} />;

  if (!opened)
    return (
      <Screen
        header={<StackHeader title={title} onBack={onClose} />}
        pinned={progress}
        footer={
          <>
            <Button
              grow
              kind={pasted ? 'quiet' : 'brand'}
              label="Choose a file"
              disabled={busy}
              onPress={() => void chooseFile()}
            />
            {pasted ? (
              <Button grow kind="brand" label="Read the rows" disabled={busy} onPress={() => void readText(pasted)} />
            ) : null}
          </>
        }
      >
        <ChooseSource words={words} error={error} pasted={pasted} onPaste={setPasted} />
      </Screen>
    );

  const { name, preview, corrections } = opened;
  const { value, action } = preview;
  async function back(): Promise<void> {
    const typed = Object.keys(corrections.texts).length > 0;
    const question = {
      title: 'Drop your corrections?',
      text: 'Nothing has been added yet.',
      action: 'Drop',
      danger: true,
    };
    if (!typed || (await confirm(question))) discard();
  }
  return (
    <Screen
      header={<StackHeader title={title} subtitle={name} onBack={() => void back()} />}
      pinned={percent ? progress : undefined}
      footer={
        <Button
          grow
          kind="brand"
          label={action}
          disabled={!value}
          busy={busy || adding}
          onPress={() => value && onAdd(value)}
        />
      }
    >
      <PreviewList preview={preview} table={corrections.table} onCorrect={(change) => void correct(change)} />
    </Screen>
  );
}
