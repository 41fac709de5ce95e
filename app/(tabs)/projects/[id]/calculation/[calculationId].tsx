export { SavedRoute as default } from '@/components/calculator/SavedRoute';
