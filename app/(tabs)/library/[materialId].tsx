export { MaterialEditor as default } from '@/components/deferred';
