export { LibraryScreen as default } from '@/components/deferred';
