import type { ReactNode } from 'react';
import { ImportSteps } from '../../components/certificates/ImportSteps';
import { PermissionGuard } from '../../components/permissions/PermissionGuard';

export function ImportCertificateScreen(): ReactNode {
  return (
    <PermissionGuard requestedNames={['storage']}>
      <ImportSteps />
    </PermissionGuard>
  );
}
