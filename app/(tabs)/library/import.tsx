export { LibraryImport as default } from '@/components/deferred';
