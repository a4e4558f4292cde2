import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, TextInput, View, type LayoutChangeEvent, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';

// Leaves room for the help text or the error below an input.
const INPUT_BOTTOM_OFFSET = SPACING.xxl;

interface SheetScrollViewProps {
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The keyboard shortens a tall sheet, and iOS does not scroll the focused input back into view after a resize. */
export function SheetScrollView({ contentStyle, children }: SheetScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const keyboardHeight = useKeyboardHeight();

  function scrollToFocusedInput(event: LayoutChangeEvent): void {
    if (keyboardHeight === 0 || !contentRef.current) return;
    const viewportHeight = event.nativeEvent.layout.height;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      scrollViewRef.current?.scrollTo({ y: Math.max(top + height + INPUT_BOTTOM_OFFSET - viewportHeight, 0) });
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToFocusedInput}
    >
      <View ref={contentRef} style={contentStyle}>
        {children}
      </View>
    </ScrollView>
  );
}
