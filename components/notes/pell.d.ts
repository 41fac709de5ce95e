// The editor's page alone, which the web build can import without the WebView.
declare module 'react-native-pell-rich-editor/src/editor' {
  export function createHTML(options: Record<string, string | boolean>): string;
}
