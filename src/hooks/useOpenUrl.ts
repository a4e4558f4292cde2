import { showSnackbar } from '../store/snackbarStore';
import { useAppContext } from './useAppContext';

/** Returns a function that opens `url` in another app, and shows `failureText` if no app handles it. */
export function useOpenUrl(): (url: string, failureText: string) => void {
  const { linkOpener } = useAppContext();
  return (url, failureText) => {
    linkOpener.openUrl(url).catch(() => showSnackbar({ kind: 'error', text: failureText }));
  };
}
