import { create } from 'zustand';

export interface SnackbarMessage {
  kind: 'success' | 'warning' | 'error';
  text: string;
  action?: { label: string; onPress: () => void };
}

interface SnackbarState {
  message: SnackbarMessage | null;
}

export const useSnackbarStore = create<SnackbarState>(() => ({ message: null }));

export function showSnackbar(message: SnackbarMessage): void {
  useSnackbarStore.setState({ message });
}

/** Hides a success message that has no action. Any other message stays until its timeout. */
export function hideConfirmation(): void {
  const { message } = useSnackbarStore.getState();
  if (message?.kind === 'success' && !message.action) hideSnackbar();
}

export function hideSnackbar(): void {
  useSnackbarStore.setState({ message: null });
}
