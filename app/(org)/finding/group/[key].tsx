export { GroupScreen as default } from '@/components/finding/group-screen';
