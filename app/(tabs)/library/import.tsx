export { LibraryImport as default } from '@/components/importing/LibraryImport';
