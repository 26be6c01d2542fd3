export { HostScreen as default } from '@/components/fleet/host-screen';
