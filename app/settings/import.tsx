export { ImportPage as default } from '@/components/ui/csv/ImportPage';
