import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../src/components/ui/Chip';
import { SectionHeader } from '../../src/components/ui/SectionHeader';
import { SPACING } from '../../src/constants/theme';

interface SwitchControlProps<Value> {
  title: string;
  values: readonly Value[];
  initialValue?: Value;
  onSelect: (value: Value) => void;
}

/** One chip per value of a fake's switch. */
export function SwitchControl<Value extends string>({
  title,
  values,
  initialValue,
  onSelect,
}: SwitchControlProps<Value>): ReactElement {
  const [selectedValue, setSelectedValue] = useState(initialValue);
  return (
    <>
      <SectionHeader title={title} />
      <View style={styles.chips}>
        {values.map((value) => (
          <Chip
            key={value}
            label={value}
            isSelected={value === selectedValue}
            onPress={() => {
              setSelectedValue(value);
              onSelect(value);
            }}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm } });
