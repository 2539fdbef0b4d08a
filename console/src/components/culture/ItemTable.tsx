import { Group, Table, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useLocation } from 'react-router';
import { getCoverThumbnailUrl } from '../../api/culture';
import type { CultureItem } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { CoverImage } from './CoverImage';
import classes from './ItemTable.module.css';
import { PublicationBadge } from './PublicationBadge';

export function ItemTable({ items }: { items: CultureItem[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { search } = useLocation();
  return (
    <Table verticalSpacing={8} layout="fixed">
      <Table.Thead>
        <Table.Tr>
          <Table.Th>{t('culture.fields.title')}</Table.Th>
          <Table.Th w={124}>{t('culture.fields.kind')}</Table.Th>
          <Table.Th w={96}>{t('culture.fields.language')}</Table.Th>
          <Table.Th w={128}>{t('common.status')}</Table.Th>
          <Table.Th w={190}>{t('culture.fields.publishDate')}</Table.Th>
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {items.map((item) => (
          <Table.Tr key={item.id} className={classes.row}>
            <Table.Td>
              <Group gap="sm" wrap="nowrap">
                <CoverImage source={getCoverThumbnailUrl(item)} kind={item.kind} width={64} />
                <div className={classes.summary}>
                  <Link to={{ pathname: `/culture/${item.id}`, search }} className={classes.link} lang={item.language}>
                    {item.title}
                  </Link>
                  <Text size="xs" c="dimmed" truncate>
                    {item.venue ?? item.author}
                  </Text>
                </div>
              </Group>
            </Table.Td>
            <Table.Td>{t(`culture.kinds.${item.kind}`)}</Table.Td>
            <Table.Td>{t(`culture.languages.${item.language}`)}</Table.Td>
            <Table.Td>
              <PublicationBadge state={item.state} />
            </Table.Td>
            <Table.Td>
              {item.publishDate && formatDate(item.publishDate)}
              {item.dailyDate && (
                <Text size="xs" c="dimmed">
                  {t('culture.list.dailyOn', { date: formatDate(item.dailyDate, 'monthDay') })}
                </Text>
              )}
            </Table.Td>
          </Table.Tr>
        ))}
      </Table.Tbody>
    </Table>
  );
}
