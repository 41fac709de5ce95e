export { SettingsScreen as default } from '@/components/deferred';
