import { MEGABYTE } from '@/constants/limits';
import { UserError } from '@/domain/errors';

export const FILE_KINDS = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  backup: { mimeType: 'application/octet-stream', UTI: 'public.data' },
} as const;

export function checkFileSize(bytes: number, megabytes: number): void {
  if (bytes > megabytes * MEGABYTE)
    throw new UserError(`This file is over ${megabytes} MB, the most that the app reads.`);
}
