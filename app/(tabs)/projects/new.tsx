export { ProjectEditor as default } from '@/components/projects/ProjectEditor';
