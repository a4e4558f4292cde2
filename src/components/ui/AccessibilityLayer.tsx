import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useModalStore } from '../../store/modalStore';

interface AccessibilityLayerProps {
  /** Omitted for the screens, which are below every modal. */
  modalId?: string;
  children: ReactNode;
}

/**
 * Fills its parent, and is hidden from screen readers while a modal covers it. Paper's `accessibilityViewIsModal`
 * is not enough: Android lacks it, and on iOS it hides only sibling views, of which a portal's content has none.
 */
export function AccessibilityLayer({ modalId, children }: AccessibilityLayerProps): ReactElement {
  const isCovered = useModalStore(({ modalIds }) => modalIds.at(-1) !== modalId);
  return (
    <View
      // Otherwise the first modal would unflatten this view, which reattaches every native screen in it.
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.layer}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1 } });
