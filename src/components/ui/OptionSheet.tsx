import type { ReactElement } from 'react';

import { ListGroup } from './ListGroup';
import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';

interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A single choice from a short list. Selecting an option closes the sheet. */
export function OptionSheet<Value extends string | number | null>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <ListGroup>
        {options.map(({ value, label, description }) => (
          <OptionRow
            key={String(value)}
            title={label}
            subtitle={description}
            isSelected={value === selectedValue}
            onPress={() => {
              onClose();
              onSelect(value);
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
