export { WelcomeScreen as default } from '@/components/orgs/create-org';
