import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchIdPhoto, useIrpApplication } from '../../api/irp';
import type { ViewerDocument } from '../documents/documentTypes';
import { DocumentView } from '../documents/DocumentView';
import { ReviewFallback } from '../review/ReviewFallback';
import { ReviewHeader } from '../review/ReviewHeader';
import { ReviewLayout } from '../review/ReviewLayout';
import type { ReviewProps } from '../review/ReviewQueue';
import { IrpDecisionPanel } from './IrpDecisionPanel';
import { IrpDetails } from './IrpDetails';

export function IrpReview({ id, onDecided }: ReviewProps): ReactElement {
  const { t } = useTranslation();
  const query = useIrpApplication(id);
  const application = query.data;
  if (!application) {
    return <ReviewFallback query={query} />;
  }

  const idPhoto: ViewerDocument = {
    id,
    fileName: t('irp.idPhoto'),
    isNew: false,
    duplicateOfClaimNo: null,
    fetchFile: () => fetchIdPhoto(id),
  };
  return (
    <ReviewLayout
      documents={<DocumentView document={idPhoto} />}
      header={<ReviewHeader referenceNo={application.applicationNo} state={application.state} />}
      details={<IrpDetails application={application} />}
      decision={<IrpDecisionPanel application={application} onDecided={onDecided} />}
    />
  );
}
