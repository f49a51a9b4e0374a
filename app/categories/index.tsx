export { CategoryList as default } from '@/components/ui/categories/CategoryList';
