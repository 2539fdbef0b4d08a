import { Select } from '@mantine/core';
import type { ReactElement } from 'react';
import { useUrlFilters } from '../../hooks/useUrlFilters';

interface FilterSelectProps<Option extends string> {
  /** The URL parameter that holds the choice. */
  name: string;
  label: string;
  anyLabel: string;
  options: readonly Option[];
  getOptionLabel: (option: Option) => string;
}

const ANY_OPTION = 'any';

export function FilterSelect<Option extends string>({
  name,
  label,
  anyLabel,
  options,
  getOptionLabel,
}: FilterSelectProps<Option>): ReactElement {
  const { getOption, updateFilters } = useUrlFilters();
  return (
    <Select
      aria-label={label}
      allowDeselect={false}
      maxDropdownHeight={440}
      rightSectionWidth={28}
      comboboxProps={{ width: 'max-content', position: 'bottom-start' }}
      data={[
        { value: ANY_OPTION, label: anyLabel },
        ...options.map((option) => ({ value: option, label: getOptionLabel(option) })),
      ]}
      value={getOption(name, options) ?? ANY_OPTION}
      onChange={(option) => updateFilters({ [name]: option === ANY_OPTION ? null : option })}
    />
  );
}
