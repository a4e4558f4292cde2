import { createContext, type ReactElement, type ReactNode } from 'react';

import { MAX_FONT_SCALES } from '../../constants/theme';

export const MaxFontScaleContext = createContext<number>(MAX_FONT_SCALES.scrolling);

/** Limits the growth of text that does not scroll, so that it leaves room for the rest of the screen. */
export function FontScaleLimit({ children }: { children: ReactNode }): ReactElement {
  return <MaxFontScaleContext value={MAX_FONT_SCALES.fixed}>{children}</MaxFontScaleContext>;
}
