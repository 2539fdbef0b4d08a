import type { ReactNode } from 'react';
import { Card } from '../shared/Card';
import { ClaimsRow } from './ClaimsRow';

export function ClaimsCard(): ReactNode {
  return (
    <Card>
      <ClaimsRow />
    </Card>
  );
}
