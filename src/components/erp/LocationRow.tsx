import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import type { LocationNode } from '../../domain/erpLocations';
import { Icon } from '../ui/Icon';
import { OptionRow } from '../ui/OptionRow';

const MAX_INDENT_DEPTH = 4;

interface LocationRowProps {
  location: LocationNode;
  /** Search results show the full name without an indent, because their parents may be filtered out. */
  isSearchResult: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function LocationRow({ location, isSearchResult, isSelected, onPress }: LocationRowProps): ReactElement {
  const { t } = useTranslation();
  const depth = isSearchResult ? 0 : Math.min(location.depth, MAX_INDENT_DEPTH);
  return (
    <View style={[styles.row, { paddingLeft: depth * SPACING.screen }]}>
      {depth > 0 && (
        <View style={styles.indentIcon}>
          <Icon name="corner-down-right" size={14} color="neutral" />
        </View>
      )}
      <View style={styles.option}>
        <OptionRow
          role="checkbox"
          aria-label={location.name}
          title={isSearchResult ? location.name : location.relativeName}
          subtitle={
            location.descendantCount > 0 ? t('erp.import.childCount', { count: location.descendantCount }) : undefined
          }
          isSelected={isSelected}
          onPress={onPress}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  indentIcon: { marginRight: -SPACING.sm },
  option: { flex: 1 },
});
