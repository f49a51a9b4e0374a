export { Calendar as default } from '@/components/ui/calendar/Calendar';
