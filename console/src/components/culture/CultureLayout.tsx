import { Button, Group } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAddOutline } from 'react-icons/io5';
import { Link, NavLink, Outlet } from 'react-router';
import { TablePage } from '../shared/TablePage';
import classes from './CultureLayout.module.css';

const TABS = [
  { name: 'items', path: '/culture' },
  { name: 'daily', path: '/culture/daily' },
  { name: 'import', path: '/culture/import' },
] as const;

export function CultureLayout(): ReactElement {
  const { t } = useTranslation();
  return (
    <TablePage
      title={t('culture.title')}
      description={t('culture.description')}
      action={
        <Button component={Link} to="/culture/new" leftSection={<IoAddOutline size={20} aria-hidden />}>
          {t('culture.add')}
        </Button>
      }
    >
      <Group component="nav" aria-label={t('culture.title')} className={classes.tabs} gap={4}>
        {TABS.map(({ name, path }) => (
          <NavLink key={name} to={path} end className={classes.tab}>
            {t(`culture.tabs.${name}`)}
          </NavLink>
        ))}
      </Group>
      <Outlet />
    </TablePage>
  );
}
