import { useState } from 'react';

import { isExpectedHidden, type CountMode, type CountSession } from '../../domain/session';
import { getDefaultSessionName } from '../../services/import/defaultSessionName';
import type { ImportFile } from '../../services/import/readImportFile';

export type DestinationType = 'new' | 'merge' | 'combine';

export interface ImportDestination {
  type: DestinationType;
  availableTypes: DestinationType[];
  /** The active session, unless it is archived. */
  openSession: CountSession | null;
  /** The existing session that the import writes to. `null` when `type` is `new`. */
  targetSession: CountSession | null;
  /** The name of a new session. A blank name falls back to the default. */
  name: string;
  countMode: CountMode;
  isExpectedHidden: boolean;
  setType: (type: DestinationType) => void;
  setNameText: (nameText: string) => void;
  setCountMode: (countMode: CountMode) => void;
}

export function useImportDestination(
  file: ImportFile,
  openSession: CountSession | null,
  initialType: DestinationType,
): ImportDestination {
  const availableTypes: DestinationType[] = ['new'];
  if (openSession && file.type === 'backup') availableTypes.push('combine');
  if (openSession) availableTypes.push('merge');

  const [type, setType] = useState(availableTypes.includes(initialType) ? initialType : 'new');
  const [nameText, setNameText] = useState(getDefaultSessionName(file));
  const [countMode, setCountMode] = useState<CountMode>('standard');

  const targetSession = type === 'new' ? null : openSession;
  // A blind open session hides the quantities for every destination, because the file can be that session's list.
  const isTargetBlind =
    (type === 'new' && countMode === 'blind') || (openSession !== null && isExpectedHidden(openSession));
  return {
    type,
    availableTypes,
    openSession,
    targetSession,
    name: nameText.trim() || getDefaultSessionName(file),
    countMode,
    isExpectedHidden: isTargetBlind || (file.type === 'backup' && isExpectedHidden(file.backup.session)),
    setType,
    setNameText,
    setCountMode,
  };
}
