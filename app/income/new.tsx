export { IncomeForm as default } from '@/components/forms/IncomeForm';
