import { Group, Image, Text } from '@mantine/core';
import iconUrl from '@ondam/app/assets/icon.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getColor } from '../../theme/cssVariables';

export function Logo({ nameClassName }: { nameClassName?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Group gap="sm" wrap="nowrap">
      <Image src={iconUrl} alt="" w={34} h={34} radius={10} />
      <Text className={nameClassName} size="xl" fw={600} c={getColor('heading')}>
        {t('common.brand')}
      </Text>
    </Group>
  );
}
