import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { RichEditor } from 'react-native-pell-rich-editor';
import { editorPage, PLACEHOLDER, type NoteEditorProps } from './editorPage';

export function NoteEditor({ ref, html, onChange, onFormats }: NoteEditorProps): ReactElement {
  const editor = useRef<RichEditor>(null);
  const [page] = useState(editorPage);

  useImperativeHandle(ref, () => ({
    toggle: (format) => {
      editor.current?.showAndroidKeyboard();
      editor.current?.sendAction('FORMAT', 'toggle', format);
    },
  }));

  return (
    <RichEditor
      ref={editor}
      html={page}
      initialContentHTML={html}
      placeholder={PLACEHOLDER}
      useContainer={false}
      testID="note-editor"
      onChange={onChange}
      onMessage={(message) => 'data' in message && message.type === 'FORMATS' && onFormats(message.data)}
    />
  );
}
