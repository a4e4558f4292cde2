import { useId, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Portal } from 'react-native-paper';

import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';
import { addModal, removeModal } from '../../store/modalStore';
import { AccessibilityLayer } from './AccessibilityLayer';

interface ModalPortalProps {
  title: string;
  /** One Modal or Dialog of Paper. */
  children: ReactNode;
}

/** Renders a modal above the screens and every earlier modal, and confines screen readers to it. */
export function ModalPortal({ title, children }: ModalPortalProps): ReactElement {
  const modalId = useId();
  useVoiceOverAnnouncement(title);

  useLayoutEffect(() => {
    addModal(modalId);
    return () => removeModal(modalId);
  }, [modalId]);

  return (
    <Portal>
      <AccessibilityLayer modalId={modalId}>{children}</AccessibilityLayer>
    </Portal>
  );
}
