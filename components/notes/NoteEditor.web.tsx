import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { editorPage, PLACEHOLDER, type NoteEditorProps } from './editorPage';

/** The editor's page in a frame that has no origin, so it cannot reach the app or its storage. */
export function NoteEditor({ ref, html, onChange, onFormats }: NoteEditorProps): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  const [page] = useState(() => editorPage(true));
  const send = (type: string, name: string, data: string): void =>
    frame.current?.contentWindow?.postMessage(JSON.stringify({ type, name, data }), '*');

  useImperativeHandle(ref, () => ({
    toggle: (format) => {
      frame.current?.contentWindow?.focus();
      send('FORMAT', 'toggle', format);
    },
  }));

  useEffect(() => {
    function receive(event: MessageEvent<string>): void {
      if (event.source !== frame.current?.contentWindow) return;
      const { type, data } = JSON.parse(event.data);
      if (type === 'CONTENT_CHANGE') onChange(data);
      if (type === 'FORMATS') onFormats(data);
    }
    window.addEventListener('message', receive);
    return () => window.removeEventListener('message', receive);
  }, [onChange, onFormats]);

  return (
    <iframe
      ref={frame}
      title="Note editor"
      sandbox="allow-scripts"
      srcDoc={page}
      style={{ flex: 1, width: '100%', minHeight: 0, border: 0 }}
      onLoad={() => {
        send('content', 'setHtml', html);
        send('content', 'setPlaceholder', PLACEHOLDER);
      }}
    />
  );
}
