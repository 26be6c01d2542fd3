export { ImpactScreen as default } from '@/components/impact/impact-screen';
