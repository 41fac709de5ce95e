import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { RichEditor } from 'react-native-pell-rich-editor';
import { editorPage, PLACEHOLDER, type NoteEditorProps } from './editorPage';

export function NoteEditor({ ref, html, onChange, onFormats }: NoteEditorProps): ReactElement {
  const editor = useRef<RichEditor>(null);
  const [page] = useState(editorPage);
  // Short of memory, a phone ends a WebView's process and leaves it blank. A new one starts from the latest text.
  const [life, setLife] = useState(0);
  const restart = (): void => setLife(life + 1);

  useImperativeHandle(ref, () => ({
    toggle: (format) => {
      editor.current?.showAndroidKeyboard();
      editor.current?.sendAction('FORMAT', 'toggle', format);
    },
  }));

  return (
    <RichEditor
      key={life}
      ref={editor}
      html={page}
      initialContentHTML={html}
      placeholder={PLACEHOLDER}
      useContainer={false}
      testID="note-editor"
      onContentProcessDidTerminate={restart}
      onRenderProcessGone={restart}
      onChange={onChange}
      onMessage={(message) => 'data' in message && message.type === 'FORMATS' && onFormats(message.data)}
    />
  );
}
