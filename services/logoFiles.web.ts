import type { LogoFiles } from './logoFiles';

export const logoFiles: LogoFiles = {
  read: async (name) => localStorage.getItem(name),
  write: (name, base64) => localStorage.setItem(name, base64),
  remove: (name) => localStorage.removeItem(name),
};
