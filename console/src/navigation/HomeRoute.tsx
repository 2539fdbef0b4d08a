import type { ReactElement } from 'react';
import { generatePath, Navigate } from 'react-router';
import { useCurrentAccount } from '../state/AccountContext';
import { listAllowedSections } from './sections';

/** Every account has a role, and every role has a section. */
export function HomeRoute(): ReactElement | undefined {
  const [firstSection] = listAllowedSections(useCurrentAccount());
  return firstSection && <Navigate to={generatePath(firstSection.pathPattern)} replace />;
}
