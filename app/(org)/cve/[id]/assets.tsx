export { AssetsScreen as default } from '@/components/cve/assets-screen';
