import type { ReactNode } from 'react';
import { ListRow, type ListRowProps } from './ListRow';

interface SelectableRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'subtitleColor' | 'leading' | 'trailing'
> {
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function SelectableRow({ role = 'radio', isSelected, ...rowProps }: SelectableRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={isSelected}
      trailingIcon={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      trailingIconColor={isSelected ? 'primary' : 'outline'}
    />
  );
}
