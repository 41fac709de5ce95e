export { CustomEditor as default } from '@/components/deferred';
