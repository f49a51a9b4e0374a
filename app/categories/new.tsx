export { CategoryForm as default } from '@/components/forms/CategoryForm';
