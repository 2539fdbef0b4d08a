import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DocumentKind } from '../../api/types';
import { Card } from '../shared/Card';
import type { IconName } from '../shared/Icon';
import { IconTile } from '../shared/IconTile';
import { ListRow } from '../shared/ListRow';

const KIND_ICONS: Partial<Record<DocumentKind, IconName>> = {
  receipt: 'receipt',
  itemized_bill: 'list',
  prescription: 'medical',
  biopsy_report: 'flask',
  imaging: 'scan',
};

export function DocumentChecklist({ kinds }: { kinds: DocumentKind[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      {kinds.map((kind) => (
        <ListRow
          key={kind}
          leading={<IconTile icon={KIND_ICONS[kind] ?? 'document-text'} tone="primary" />}
          title={t(`claims.checklist.${kind}.title`)}
          subtitle={t(`claims.checklist.${kind}.hint`)}
        />
      ))}
    </Card>
  );
}
