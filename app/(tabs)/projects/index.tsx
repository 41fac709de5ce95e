export { ProjectsScreen as default } from '@/components/deferred';
