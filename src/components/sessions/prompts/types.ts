import type { SessionSummary } from '../../../domain/sessionSummary';

/** The props of a sheet or dialog that asks about one session action and then runs it. */
export interface SessionPromptProps extends SessionSummary {
  onClose: () => void;
}
