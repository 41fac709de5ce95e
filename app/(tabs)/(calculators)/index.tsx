export { CalculatorsScreen as default } from '@/components/home/CalculatorsScreen';
