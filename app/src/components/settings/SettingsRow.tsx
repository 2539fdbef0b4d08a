import type { ReactNode } from 'react';
import { type IconAppearance, IconTile } from '../shared/IconTile';
import { ListRow } from '../shared/ListRow';

interface SettingsRowProps extends IconAppearance {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function SettingsRow({ icon, tone, ...rowProps }: SettingsRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      leading={<IconTile icon={icon} tone={tone} />}
      trailingIcon={rowProps.onPress && 'chevron-forward'}
    />
  );
}
