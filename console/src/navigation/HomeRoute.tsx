import type { ReactElement } from 'react';
import { generatePath, Navigate } from 'react-router';
import { NoAccessPage } from '../pages/NoAccessPage';
import { useCurrentAccount } from '../state/AccountContext';
import { listAllowedSections } from './sections';

export function HomeRoute(): ReactElement {
  const [firstSection] = listAllowedSections(useCurrentAccount());
  return firstSection ? <Navigate to={generatePath(firstSection.pathPattern)} replace /> : <NoAccessPage />;
}
