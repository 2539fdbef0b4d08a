import type { ReactNode } from 'react';
import { Banner } from './Banner';
import { Icon } from './Icon';
import type { IconAppearance } from './IconTile';
import { Touchable } from './Touchable';

interface LinkBannerProps extends IconAppearance {
  title: string;
  message?: string;
  onPress: () => void;
}

/** A banner that opens another screen. */
export function LinkBanner({ onPress, ...props }: LinkBannerProps): ReactNode {
  return (
    <Touchable onPress={onPress}>
      <Banner {...props} trailing={<Icon name="chevron-forward" color={props.tone} />} />
    </Touchable>
  );
}
