import { File, Paths } from 'expo-file-system';

/** Files in the document folder, by name, with their contents in base64. */
export interface LogoFiles {
  read: (name: string) => Promise<string | null>;
  write: (name: string, base64: string) => void;
  remove: (name: string) => void;
}

export const logoFiles: LogoFiles = {
  read: (name) => new File(Paths.document, name).base64(),
  write: (name, base64) => new File(Paths.document, name).write(base64, { encoding: 'base64' }),
  remove: (name) => new File(Paths.document, name).delete(),
};
