export { ProjectEditor as default } from '@/components/deferred';
