import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useBook } from '@/context/book';
import type { ImportPlan } from '@/domain/csv/importPlan';
import type { Answers } from '@/domain/csv/question';
import type { PickedFile } from '@/interfaces/platform';
import { exportCsv } from '@/services/csvExport';
import { commitImport, pickCsv, previewImport } from '@/services/csvImport';
import { identityOf } from './identity';
import { actionHook, writeHook } from './factories';

export type { ExportRequest } from '@/services/csvExport';

export const useExportCsv = actionHook(exportCsv);
export const usePickCsv = actionHook(pickCsv);
export const useCommitImport = writeHook(commitImport);

export function useImportPreview(
  file: PickedFile,
  answers: Answers,
  onProgress: (fraction: number) => void,
): UseQueryResult<ImportPlan> {
  const book = useBook();
  return useQuery({
    queryKey: ['import', identityOf(file), answers, identityOf(book.subscriptions)],
    queryFn: () => previewImport(file.bytes, answers, book, onProgress),
  });
}
