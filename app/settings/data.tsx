export { YourData as default } from '@/components/ui/backup/YourData';
