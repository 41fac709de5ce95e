export { CustomEditor as default } from '@/components/custom/CustomEditor';
