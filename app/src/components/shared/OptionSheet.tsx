import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value> {
  title: string;
  options: { value: Value; label: string; leading?: ReactNode }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
  /** Rows below the options. */
  children?: ReactNode;
}

/** A single choice. Selecting an option also closes the sheet. */
export function OptionSheet<Value extends string>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
  children,
}: OptionSheetProps<Value>): ReactNode {
  function selectOption(value: Value): void {
    onClose();
    onSelect(value);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {options.map(({ value, label, leading }) => (
          <ListRow
            key={value}
            role="radio"
            aria-checked={value === selectedValue}
            title={label}
            leading={leading}
            trailingIcon={value === selectedValue ? 'checkmark-circle' : undefined}
            trailingIconColor="primary"
            onPress={() => selectOption(value)}
          />
        ))}
      </View>
      {children}
    </Sheet>
  );
}
