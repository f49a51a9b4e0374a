export { Dashboard as default } from '@/components/ui/dashboard/Dashboard';
