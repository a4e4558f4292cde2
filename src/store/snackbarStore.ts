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

export function hideSnackbar(): void {
  useSnackbarStore.setState({ message: null });
}
