export { OrganizationScreen as default } from '@/components/settings/organization-screen';
