export { FindingScreen as default } from '@/components/finding/finding-screen';
