import type { ReactNode } from 'react';
import { ListRow, type ListRowProps } from './ListRow';

interface ChoiceRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'subtitleColor' | 'leading' | 'trailing'> {
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function ChoiceRow({ role = 'radio', isSelected, ...rowProps }: ChoiceRowProps): ReactNode {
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
