import type { ReactNode, Ref } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

interface WebTextProps extends TextProps {
  /** Rendered as `data-*` attributes. */
  dataSet?: { maxFontSize?: number };
}

/** In react-native-web, Text and TextInput are `forwardRef` objects. */
interface WebTextComponent {
  render: (props: WebTextProps, ref: Ref<unknown>) => ReactNode;
}

function scaleTextProps(props: WebTextProps, fontScale: number): WebTextProps {
  const { fontSize, lineHeight } = StyleSheet.flatten([props.style]);
  if (fontSize === undefined || props.allowFontScaling === false) return props;
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? fontScale);
  return {
    ...props,
    style: [props.style, { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale }],
    dataSet: { maxFontSize: props.adjustsFontSizeToFit ? fontSize * scale : undefined },
  };
}

/** Emulates `adjustsFontSizeToFit` for one line of text. */
function shrinkOverflowingText(): void {
  for (const element of document.querySelectorAll<HTMLElement>('[data-max-font-size]')) {
    const maxFontSize = Number(element.dataset.maxFontSize);
    element.style.fontSize = `${maxFontSize}px`;
    if (element.scrollWidth > element.clientWidth) {
      element.style.fontSize = `${Math.floor((maxFontSize * element.clientWidth) / element.scrollWidth)}px`;
    }
  }
}

/**
 * Applies a phone's text size setting, which react-native-web ignores. Call it before the first render.
 * A window resize resets the `fontScale` that mounted components read from `useWindowDimensions`.
 */
export function emulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (dimension) => ({ ...getDimensions(dimension), fontScale });

  // The declared types describe React Native's classes, not the react-native-web objects.
  for (const component of [Text, TextInput] as unknown as WebTextComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }

  new MutationObserver(shrinkOverflowingText).observe(document.body, {
    childList: true,
    characterData: true,
    subtree: true,
  });
}
