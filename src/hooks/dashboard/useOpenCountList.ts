import { useNavigation } from '@react-navigation/native';

import { isPremiumFilter } from '../../domain/entitlement';
import type { ItemFilter } from '../../domain/filters';
import { resetCountListView } from '../../store/countListStore';
import { usePremiumGate } from '../premium/usePremiumGate';

/** Returns a function that opens the Count list on exactly the items of `filter`, with no search text or location. */
export function useOpenCountList(): (filter: ItemFilter) => void {
  const navigation = useNavigation();
  const requirePremium = usePremiumGate();

  function openCountList(filter: ItemFilter): void {
    resetCountListView({ filter });
    navigation.navigate('Tabs', { screen: 'Count' });
  }

  return (filter) =>
    isPremiumFilter(filter) ? requirePremium('filters', () => openCountList(filter)) : openCountList(filter);
}
