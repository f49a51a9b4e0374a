export { IncomeList as default } from '@/components/ui/income/IncomeList';
