import { Input, SegmentedControl } from '@mantine/core';
import { type ReactElement, useId } from 'react';

interface SegmentedFieldProps<Option extends string> {
  label: string;
  options: Option[];
  getOptionLabel: (option: Option) => string;
  value: Option;
  onChange: (option: Option) => void;
}

export function SegmentedField<Option extends string>({
  label,
  options,
  getOptionLabel,
  value,
  onChange,
}: SegmentedFieldProps<Option>): ReactElement {
  const labelId = useId();
  return (
    <Input.Wrapper label={label} labelElement="div" labelProps={{ id: labelId }}>
      <SegmentedControl
        fullWidth
        aria-labelledby={labelId}
        data={options.map((option) => ({ value: option, label: getOptionLabel(option) }))}
        value={value}
        onChange={onChange}
      />
    </Input.Wrapper>
  );
}
