export { NewOrgScreen as default } from '@/components/orgs/create-org';
