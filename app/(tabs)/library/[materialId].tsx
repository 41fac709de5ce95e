export { MaterialEditor as default } from '@/components/library/MaterialEditor';
