export { TabsLayout as default } from '@/components/shell/tab-bar';
