import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { generatePath, NavLink } from 'react-router';
import { Logo } from '../components/shared/Logo';
import { useCurrentAccount } from '../state/AccountContext';
import { AccountMenu } from './AccountMenu';
import { listAllowedSections } from './sections';
import { ShortcutsItem } from './ShortcutsItem';
import classes from './Sidebar.module.css';

export function Sidebar(): ReactElement {
  const { t } = useTranslation();
  const account = useCurrentAccount();
  return (
    <header className={classes.sidebar}>
      <div className={classes.logo}>
        <Logo nameClassName={classes.label} />
      </div>
      <nav className={classes.links}>
        {listAllowedSections(account).map(({ name, pathPattern, icon: Icon }) => (
          <NavLink key={name} to={generatePath(pathPattern)} className={classes.item} title={t(`${name}.title`)}>
            <Icon size={20} aria-hidden />
            <span className={classes.label}>{t(`${name}.title`)}</span>
          </NavLink>
        ))}
      </nav>
      {account.roles.includes('reviewer') && <ShortcutsItem />}
      <AccountMenu />
    </header>
  );
}
