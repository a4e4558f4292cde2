import { create } from 'zustand';

interface ModalState {
  /** The open sheets and dialogs. The last one is on top. */
  modalIds: readonly string[];
}

export const useModalStore = create<ModalState>(() => ({ modalIds: [] }));

export function addModal(modalId: string): void {
  useModalStore.setState(({ modalIds }) => ({ modalIds: [...modalIds, modalId] }));
}

export function removeModal(modalId: string): void {
  useModalStore.setState(({ modalIds }) => ({ modalIds: modalIds.filter((id) => id !== modalId) }));
}
