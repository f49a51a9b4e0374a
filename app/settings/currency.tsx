export { CurrencySetting as default } from '@/components/ui/settings/CurrencySetting';
