import type { ComponentProps, ReactNode } from 'react';
import { ListRow } from './ListRow';

interface RadioRowProps extends Pick<ComponentProps<typeof ListRow>, 'title' | 'subtitle' | 'leading' | 'trailing'> {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, ...rowProps }: RadioRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      trailingIcon={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      trailingIconColor={isSelected ? 'primary' : 'outline'}
    />
  );
}
