export { TileRoute as default } from '@/components/calculator/TileRoute';
