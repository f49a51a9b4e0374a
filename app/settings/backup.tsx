export { BackupForm as default } from '@/components/ui/backup/BackupForm';
