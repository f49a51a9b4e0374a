export { Settings as default } from '@/components/ui/settings/Settings';
