export { MissingPage as default } from '@/components/page/MissingPage';
