export { CveScreen as default } from '@/components/cve/cve-screen';
