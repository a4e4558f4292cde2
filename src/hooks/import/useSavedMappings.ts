import { useMutation, useQuery, useQueryClient, type QueryKey } from '@tanstack/react-query';

import type { Transaction } from '../../database/database';
import { deleteImportMapping, listImportMappings, saveImportMapping } from '../../database/importMappings';
import type { ColumnMapping, ImportMapping } from '../../domain/importMapping';
import { useAppContext } from '../useAppContext';
import { useShowError } from '../useShowError';

const SAVED_MAPPINGS_KEY: QueryKey = ['importMappings'];

interface SavedMappings {
  savedMappings: ImportMapping[];
  saveMapping: (name: string, columns: ColumnMapping) => void;
  deleteMapping: (mappingId: string) => void;
}

export function useSavedMappings(): SavedMappings {
  const { database, random } = useAppContext();
  const queryClient = useQueryClient();
  const { data = [] } = useQuery({ queryKey: SAVED_MAPPINGS_KEY, queryFn: () => listImportMappings(database) });
  const { mutate } = useMutation<void, Error, (transaction: Transaction) => Promise<void>>({
    mutationFn: (operation) => database.runTransaction(operation),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: SAVED_MAPPINGS_KEY }),
    onError: useShowError(),
  });
  return {
    savedMappings: data,
    saveMapping: (name, columns) =>
      mutate((transaction) => saveImportMapping(transaction, { id: random.generateId(), name, columns })),
    deleteMapping: (mappingId) => mutate((transaction) => deleteImportMapping(transaction, mappingId)),
  };
}
