import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import type { EntryAction } from '../../domain/countEntry';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { KeypadKey } from './KeypadKey';

const ROW_COUNT = 4;
const MAX_ROW_HEIGHT = 72;

/** Fills the remaining height, with rows from `SIZES.touchTarget` to `MAX_ROW_HEIGHT` high. */
export function Keypad({ onAction }: { onAction: (action: EntryAction) => void }): ReactElement {
  const { t } = useTranslation();
  const { decimalSeparator } = useFormatters();
  const gap = useIsShortScreen() ? SPACING.xs : SPACING.sm;
  const rowStyle = [styles.row, { gap }];

  function renderDigitKey(digits: string): ReactElement {
    return (
      <KeypadKey key={digits} label={digits} onPress={() => onAction({ type: 'digits', digits })}>
        <AppText variant="key">{digits}</AppText>
      </KeypadKey>
    );
  }

  function renderIconKey(icon: IconName, label: string, action: EntryAction): ReactElement {
    return (
      <KeypadKey isAccented label={label} onPress={() => onAction(action)}>
        <Icon name={icon} size={22} color="brand" />
      </KeypadKey>
    );
  }

  return (
    <View style={styles.area}>
      <View style={[styles.keypad, { gap }]}>
        <View style={rowStyle}>
          {['1', '2', '3'].map(renderDigitKey)}
          {renderIconKey('delete', t('itemDetail.keypad.backspace'), { type: 'backspace' })}
        </View>
        <View style={rowStyle}>
          {['4', '5', '6'].map(renderDigitKey)}
          {renderIconKey('x', t('itemDetail.keypad.multiply'), { type: 'operator', operator: '×' })}
        </View>
        <View style={rowStyle}>
          {['7', '8', '9'].map(renderDigitKey)}
          {renderIconKey('plus', t('itemDetail.keypad.add'), { type: 'operator', operator: '+' })}
        </View>
        <View style={rowStyle}>
          <KeypadKey label={t('itemDetail.keypad.decimal')} onPress={() => onAction({ type: 'decimal' })}>
            <AppText variant="key">{decimalSeparator}</AppText>
          </KeypadKey>
          {['0', '00'].map(renderDigitKey)}
          <KeypadKey
            isAccented
            label={t('itemDetail.keypad.clear')}
            onPress={() => onAction({ type: 'setText', text: '' })}
          >
            <AppText variant="bodyStrong" color="brand" numberOfLines={1} adjustsFontSizeToFit>
              {t('itemDetail.keypad.clear')}
            </AppText>
          </KeypadKey>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, height: ROW_COUNT * SIZES.touchTarget, marginTop: SPACING.xs, justifyContent: 'flex-end' },
  keypad: { flex: 1, maxHeight: ROW_COUNT * MAX_ROW_HEIGHT },
  row: { flex: 1, flexDirection: 'row' },
});
