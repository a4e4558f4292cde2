import { useState } from 'react';

import { isExpectedHidden, type CountMode, type CountSession } from '../../domain/session';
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

/** "stock_january.xlsx" gives "Stock january". A hyphen between digits is kept, because it is part of a date. */
function getDefaultName(file: ImportFile): string {
  if (file.type === 'backup') return file.backup.session.name || file.name;
  const words = file.name
    .replace(/\.\w+$/, '')
    .replace(/_+|-(?!\d)/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
  return words === '' ? file.name : words.charAt(0).toUpperCase() + words.slice(1);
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
  const [nameText, setNameText] = useState(getDefaultName(file));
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
    name: nameText.trim() || getDefaultName(file),
    countMode,
    isExpectedHidden: isTargetBlind || (file.type === 'backup' && isExpectedHidden(file.backup.session)),
    setType,
    setNameText,
    setCountMode,
  };
}
