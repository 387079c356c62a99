import { useMutation, useQueryClient } from '@tanstack/react-query';

import { showErrorToast } from '@/components/error-messages';
import { playHaptic } from '@/design-system';
import { LIMITS } from '@/domain/limits';
import { type Formatter, type Translator, useFormatter, useTranslation } from '@/i18n';
import {
  getFileProblem,
  type ImportPreview,
  type ImportResult,
  importMembers,
  previewMemberImport,
} from '@/services/api/member-import-api';
import { XLSX_MIME_TYPE } from '@/services/mime-types';
import type { PickedFile } from '@/services/services';
import { useOffice } from '@/store/office-context';

/** Android apps label CSV files inconsistently, and the server judges a file by its content. */
const PICKABLE_MIME_TYPES = [
  XLSX_MIME_TYPE,
  'application/vnd.ms-excel',
  'application/csv',
  'application/octet-stream',
  'text/*',
];
const IMPORT_MUTATION_KEY = ['memberImport'];
const BYTES_PER_MEGABYTE = 1_000_000;

const TOO_LARGE_PROBLEM = { cause: 'too_large', rowNumber: null, header: null } as const;

class FileTooLargeError extends Error {}

export type ImportStep =
  | { name: 'start' }
  | { name: 'checking'; fileName: string }
  | { name: 'refused'; fileName: string; message: string }
  | { name: 'failed'; fileName: string; error: unknown; retry: () => void }
  | {
      name: 'preview';
      fileName: string;
      preview: ImportPreview;
      isSaving: boolean;
      save: () => void;
    }
  | { name: 'done'; fileName: string; result: ImportResult };

/** Returns null when the failure is not the file's, so that a retry may succeed. */
function describeFileProblem(
  t: Translator,
  { formatDigits }: Formatter,
  error: unknown,
): string | null {
  const problem = error instanceof FileTooLargeError ? TOO_LARGE_PROBLEM : getFileProblem(error);
  if (problem === null) return null;
  return t(`memberImport.fileCauses.${problem.cause}`, {
    rowNumber: formatDigits(String(problem.rowNumber)),
    header: problem.header ?? '',
    rowLimit: LIMITS.importRowCount,
    megabyteLimit: LIMITS.importFileBytes / BYTES_PER_MEGABYTE,
  });
}

export function useMemberImport(): { step: ImportStep; pickFile: () => void } {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { api, services, session, syncEngine } = useOffice();
  const queryClient = useQueryClient();

  const previewMutation = useMutation({
    mutationFn: async (file: PickedFile) => {
      if (file.sizeBytes > LIMITS.importFileBytes) throw new FileTooLargeError();
      // Customers added on this phone must reach the server to count as existing.
      await syncEngine.syncNow();
      return previewMemberImport(api, file);
    },
  });
  const importMutation = useMutation({
    mutationKey: IMPORT_MUTATION_KEY,
    mutationFn: (file: PickedFile) => importMembers(api, file, session.installationId),
    onSuccess: () => {
      playHaptic('save');
      void syncEngine.syncNow();
    },
    onError: (error) => showErrorToast(t, error),
  });

  // A second request would add nothing, but its count of zero would replace the first one's.
  function saveOnce(file: PickedFile): void {
    if (queryClient.isMutating({ mutationKey: IMPORT_MUTATION_KEY }) > 0) return;
    importMutation.mutate(file);
  }

  async function pickFile(): Promise<void> {
    const file = await services.files.pickFile(PICKABLE_MIME_TYPES);
    if (file === null) return;
    importMutation.reset();
    previewMutation.mutate(file);
  }

  function getStep(): ImportStep {
    if (previewMutation.isIdle) return { name: 'start' };
    const { variables: file, error } = previewMutation;
    const fileName = file.name;
    if (importMutation.isSuccess) return { name: 'done', fileName, result: importMutation.data };
    if (previewMutation.isPending) return { name: 'checking', fileName };
    if (previewMutation.isSuccess) {
      return {
        name: 'preview',
        fileName,
        preview: previewMutation.data,
        isSaving: importMutation.isPending,
        save: () => saveOnce(file),
      };
    }
    const message = describeFileProblem(t, formatter, error);
    if (message !== null) return { name: 'refused', fileName, message };
    return { name: 'failed', fileName, error, retry: () => previewMutation.mutate(file) };
  }

  return {
    step: getStep(),
    pickFile: () => void pickFile().catch((error: unknown) => showErrorToast(t, error)),
  };
}
