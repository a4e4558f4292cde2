import { useState, type ReactElement } from 'react';

import type { SessionSummary } from '../../domain/sessionSummary';
import { Button, type ButtonProps } from '../ui/Button';
import { SessionPrompt, type PromptedAction } from './prompts/SessionPrompt';

interface SessionActionButtonProps extends SessionSummary, Omit<ButtonProps, 'onPress'> {
  action: PromptedAction;
}

/** A button that opens the prompt of `action`. */
export function SessionActionButton({
  session,
  totals,
  action,
  ...buttonProps
}: SessionActionButtonProps): ReactElement {
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  return (
    <>
      <Button onPress={() => setIsPromptOpen(true)} {...buttonProps} />
      {isPromptOpen && (
        <SessionPrompt action={action} session={session} totals={totals} onClose={() => setIsPromptOpen(false)} />
      )}
    </>
  );
}
