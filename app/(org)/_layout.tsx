export { OrgLayout as default } from '@/components/shell/org-layout';
