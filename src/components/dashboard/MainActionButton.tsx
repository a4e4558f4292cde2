import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isFinished, isReadOnly } from '../../domain/session';
import { isActionAvailable } from '../../domain/sessionActions';
import type { SessionSummary } from '../../domain/sessionSummary';
import { getItemCount } from '../../domain/summary';
import { updateCountListView } from '../../store/countListStore';
import { SessionActionButton } from '../sessions/SessionActionButton';
import { Button, type ButtonProps } from '../ui/Button';

type MainAction = 'startCounting' | 'keepCounting' | 'finish' | 'reviewVariances' | 'shareReport' | 'countAgain';

function getMainAction({ session, totals }: SessionSummary): MainAction {
  if (isReadOnly(session)) return isActionAvailable(session, 'countAgain') ? 'countAgain' : 'shareReport';
  if (isFinished(session)) return getItemCount(totals, 'variance') > 0 ? 'reviewVariances' : 'shareReport';
  if (totals.pending === 0) return 'finish';
  return getItemCount(totals, 'counted') === 0 ? 'startCounting' : 'keepCounting';
}

/** The button for the step that follows from the session's status and totals. */
export function MainActionButton({ session, totals }: SessionSummary): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = getMainAction({ session, totals });
  const buttonProps: Omit<ButtonProps, 'onPress'> = {
    label: t(`dashboard.mainActions.${action}`),
    trailingIcon: 'arrow-right',
    isCompact: true,
  };

  /** Keeps the location and order that the counter has selected. */
  function openPendingItems(): void {
    updateCountListView({ filter: 'pending', searchText: undefined, isRecountOnly: undefined });
    navigation.navigate('Tabs', { screen: 'Count' });
  }

  switch (action) {
    case 'startCounting':
    case 'keepCounting':
      return <Button onPress={openPendingItems} {...buttonProps} />;
    case 'reviewVariances':
      return <Button onPress={() => navigation.navigate('Variance')} {...buttonProps} />;
    case 'shareReport':
      return <Button onPress={() => navigation.navigate('Tabs', { screen: 'Reports' })} {...buttonProps} />;
    case 'finish':
    case 'countAgain':
      return <SessionActionButton action={action} session={session} totals={totals} {...buttonProps} />;
  }
}
