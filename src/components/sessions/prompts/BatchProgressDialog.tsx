import type { ReactElement } from 'react';

import type { CancellableMutation } from '../../../hooks/useCancellableMutation';
import { ProgressDialog } from '../../ui/ProgressDialog';

interface BatchProgressDialogProps {
  title: string;
  mutation: Pick<CancellableMutation<unknown, unknown>, 'isPending' | 'progressFraction' | 'cancel'>;
}

/** Appears only between batches, so it does not flash for a session that fits in one batch. */
export function BatchProgressDialog({ title, mutation }: BatchProgressDialogProps): ReactElement | null {
  const { isPending, progressFraction, cancel } = mutation;
  if (!isPending || progressFraction === null || progressFraction === 1) return null;
  return <ProgressDialog title={title} fraction={progressFraction} onCancel={cancel} />;
}
