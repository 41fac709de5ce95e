// What the library's source has and its own types leave out.
import 'react-native-pell-rich-editor';

declare module 'react-native-pell-rich-editor' {
  interface RichEditorProps {
    html?: string;
  }
  interface RichEditor {
    showAndroidKeyboard(): void;
  }
}
