import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

/** The part of Item Detail that shrinks and scrolls on a small screen, so that the keypad and the save buttons stay visible. */
export function DetailsScrollView({ children }: { children: ReactNode }): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="always"
      // Both props reveal an overflow: the first on Android, the second on iOS.
      persistentScrollbar
      onContentSizeChange={() => scrollViewRef.current?.flashScrollIndicators()}
      style={styles.scrollView}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ scrollView: { flexGrow: 0, flexShrink: 1 } });
