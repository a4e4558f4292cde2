import type { ReactElement } from 'react';

import type { SessionAction } from '../../../domain/sessionActions';
import { ArchiveDialog } from './ArchiveDialog';
import { BlindModeDialog } from './BlindModeDialog';
import { CreateSessionSheet } from './CreateSessionSheet';
import { DeleteDialog } from './DeleteDialog';
import { FinishSheet } from './FinishSheet';
import { RenameSheet } from './RenameSheet';
import type { SessionPromptProps } from './types';

/** The actions that always ask before they run. */
export type PromptedAction = Exclude<SessionAction, 'resume'>;

export function SessionPrompt({
  action,
  ...promptProps
}: SessionPromptProps & { action: PromptedAction }): ReactElement {
  switch (action) {
    case 'enableBlindMode':
      return <BlindModeDialog {...promptProps} />;
    case 'finish':
      return <FinishSheet {...promptProps} />;
    case 'countAgain':
      return <CreateSessionSheet sourceSession={promptProps.session} onClose={promptProps.onClose} />;
    case 'rename':
      return <RenameSheet {...promptProps} />;
    case 'archive':
      return <ArchiveDialog {...promptProps} />;
    case 'delete':
      return <DeleteDialog {...promptProps} />;
  }
}
