import { type MantineColorScheme, Menu, Text, UnstyledButton, useMantineColorScheme } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoLogOutOutline, IoPersonCircleOutline } from 'react-icons/io5';
import { useSignOut } from '../api/session';
import { ErrorAlert } from '../components/shared/ErrorAlert';
import { useLanguage } from '../hooks/useLanguage';
import { LANGUAGE_OPTIONS, selectLanguage } from '../i18n/i18n';
import { useCurrentAccount } from '../state/AccountContext';
import classes from './Sidebar.module.css';

const COLOR_SCHEMES: MantineColorScheme[] = ['auto', 'light', 'dark'];

export function AccountMenu(): ReactElement {
  const { t } = useTranslation();
  const { name, roles } = useCurrentAccount();
  const language = useLanguage();
  const { colorScheme, setColorScheme } = useMantineColorScheme();
  const { mutate: signOut, error } = useSignOut();

  return (
    <Menu position="top-start" width={220}>
      <Menu.Target>
        <UnstyledButton className={classes.item} aria-label={t('settings.menu', { name })}>
          <IoPersonCircleOutline size={20} aria-hidden />
          <span className={`${classes.label} ${classes.accountName}`}>
            {name}
            <Text component="span" display="block" fz={12} fw={400} c="dimmed" truncate>
              {roles.map((role) => t(`accounts.roleNames.${role}`)).join(', ')}
            </Text>
          </span>
        </UnstyledButton>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Label>{t('settings.language')}</Menu.Label>
        <Menu.RadioGroup value={language}>
          {LANGUAGE_OPTIONS.map(({ value, label }) => (
            <Menu.RadioItem key={value} value={value} onClick={() => selectLanguage(value)}>
              {label}
            </Menu.RadioItem>
          ))}
        </Menu.RadioGroup>
        <Menu.Label>{t('settings.appearance')}</Menu.Label>
        <Menu.RadioGroup value={colorScheme}>
          {COLOR_SCHEMES.map((scheme) => (
            <Menu.RadioItem key={scheme} value={scheme} onClick={() => setColorScheme(scheme)}>
              {t(`settings.colorSchemes.${scheme}`)}
            </Menu.RadioItem>
          ))}
        </Menu.RadioGroup>
        <Menu.Divider />
        <Menu.Item
          leftSection={<IoLogOutOutline size={18} aria-hidden />}
          closeMenuOnClick={false}
          onClick={() => signOut()}
        >
          {t('auth.signOut')}
        </Menu.Item>
        <ErrorAlert error={error} />
      </Menu.Dropdown>
    </Menu>
  );
}
