export { RestoreFlow as default } from '@/components/ui/backup/RestoreFlow';
