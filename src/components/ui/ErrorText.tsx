import type { ReactElement } from 'react';

import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';
import { AppText, type AppTextProps } from './AppText';

interface ErrorTextProps extends Pick<AppTextProps, 'variant' | 'style'> {
  text: string;
}

/** An error message that screen readers announce. */
export function ErrorText({ text, variant = 'secondary', style }: ErrorTextProps): ReactElement {
  useVoiceOverAnnouncement(text);
  return (
    <AppText role="alert" aria-live="polite" variant={variant} color="red" style={style}>
      {text}
    </AppText>
  );
}
