export { ReinforceScreen as default } from '@/components/members/ReinforceScreen';
