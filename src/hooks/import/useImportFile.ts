import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { AppError } from '../../domain/errors';
import { readImportFile, type ImportFile } from '../../services/import/readImportFile';
import { useAppContext } from '../useAppContext';

export interface ImportFileState {
  file: ImportFile | null;
  /** Increases with every file that is read, so it can reset the state that belongs to one file. */
  fileKey: number;
  /** Also true while the picker is open, so a spinner is already visible when parsing blocks the JavaScript thread. */
  isReading: boolean;
  error: Error | null;
  pickFile: () => void;
}

/** Opens the file picker on mount. Cancelling the picker keeps the current file. */
export function useImportFile({ requiresBackup }: { requiresBackup: boolean }): ImportFileState {
  const { filePicker, haptics } = useAppContext();
  const [{ file, fileKey }, setLoadedFile] = useState<Pick<ImportFileState, 'file' | 'fileKey'>>({
    file: null,
    fileKey: 0,
  });

  const { mutate, isPending, isIdle, error } = useMutation({
    mutationFn: async () => {
      const pickedFile = await filePicker.pickSpreadsheet();
      const importFile = pickedFile && (await readImportFile(pickedFile));
      if (requiresBackup && importFile?.type === 'productList') {
        throw new AppError('combine_not_backup', 'Cannot combine a file with type=productList');
      }
      return importFile;
    },
    onSuccess: (importFile) => {
      if (importFile) setLoadedFile({ file: importFile, fileKey: fileKey + 1 });
    },
    onError: () => {
      haptics.playHaptic('error');
      setLoadedFile({ file: null, fileKey });
    },
  });
  useEffect(() => mutate(), [mutate]);

  return { file, fileKey, isReading: isIdle || isPending, error, pickFile: () => mutate() };
}
