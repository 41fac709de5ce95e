import { createHTML } from 'react-native-pell-rich-editor/src/editor';
import { colors } from '@/constants/theme';
import { newId } from '@/functions/newId';
import { NOTE_TAGS } from '@/functions/notes/sanitise';
import { PAGE_SCRIPT } from './pageScript';

export type NoteFormat = 'heading' | 'bold' | 'bullets' | 'numbers' | 'checklist' | 'tick';

export interface NoteEditorHandle {
  toggle: (format: NoteFormat) => void;
}

export interface NoteEditorProps {
  ref: React.Ref<NoteEditorHandle>;
  /** Sanitised. It is read whenever the editor's page loads. */
  html: string;
  onChange: (html: string) => void;
  /** The formats that apply at the caret. */
  onFormats: (formats: NoteFormat[]) => void;
}

export const PLACEHOLDER = 'Write a note';

const STYLES = `
html{font:-apple-system-body}
.content{font-family:system-ui,Roboto,sans-serif;line-height:1.5;overflow-wrap:anywhere}
.pell-content{padding:16px}
.pell-content *${NOTE_TAGS.map((tag) => `:not(${tag})`).join('')}{all:unset}
h1,h2,h3{margin:.5em 0 .25em;font-size:1.3em;line-height:1.3;color:${colors.heading}}
ul,ol{margin:4px 0;padding-left:36px}
ul>li[data-tick]{position:relative;list-style:none;margin-left:-44px;padding:12px 0 12px 44px}
ul>li[data-tick]:before{content:'';position:absolute;left:8px;top:12px;width:20px;height:20px;border:2px solid ${colors.fieldLine};border-radius:6px;cursor:pointer}
ul>li[data-tick=done]{color:${colors.secondary};text-decoration:line-through}
ul>li[data-tick=done]:before{border-color:${colors.brand};background:${colors.brand}}
ul>li[data-tick=done]:after{content:'';position:absolute;left:16px;top:16px;width:6px;height:11px;border:solid ${colors.card};border-width:0 2px 2px 0;transform:rotate(45deg);cursor:pointer}`;

/** In a frame, this stands in for the bridge that a WebView gives its page. */
const BRIDGE = `window.ReactNativeWebView = { postMessage: function (text) { parent.postMessage(text, '*'); } };`;

/** The library's page under a policy by which it can fetch nothing, and run only its own scripts. */
export function editorPage(framed = false): string {
  const nonce = newId();
  const script = `<script nonce="${nonce}">`;
  const policy = `default-src 'none'; script-src 'nonce-${nonce}'; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'`;
  return createHTML({
    backgroundColor: colors.card,
    color: colors.body,
    caretColor: colors.brand,
    placeholderColor: colors.placeholder,
    cssText: STYLES,
    pasteAsPlainText: true,
    useContainer: false,
    autoCapitalize: 'sentences',
    autoCorrect: true,
  })
    .replace('<html>', '<html lang="en">')
    .replace('<script>', script + (framed ? BRIDGE : ''))
    .replace('<head>', `<head><meta charset="utf-8"><meta http-equiv="Content-Security-Policy" content="${policy}">`)
    .replace('</body>', () => `${script}${PAGE_SCRIPT}</script></body>`);
}
