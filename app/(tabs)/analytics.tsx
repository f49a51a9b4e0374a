export { Analytics as default } from '@/components/ui/analytics/Analytics';
