export { ExportPage as default } from '@/components/ui/csv/ExportPage';
