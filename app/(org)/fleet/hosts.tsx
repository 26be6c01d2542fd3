export { HostsScreen as default } from '@/components/fleet/hosts-screen';
