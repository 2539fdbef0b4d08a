import type { ReactElement } from 'react';
import { fetchClaimDocument, getThumbnailUrl, useClaim } from '../../api/claims';
import type { Claim } from '../../api/types';
import type { ThumbnailDocument } from '../documents/documentTypes';
import { DocumentViewer } from '../documents/DocumentViewer';
import { ReviewFallback } from '../review/ReviewFallback';
import { ReviewHeader } from '../review/ReviewHeader';
import { ReviewLayout } from '../review/ReviewLayout';
import type { ReviewProps } from '../review/ReviewQueue';
import { ClaimDecisionPanel } from './ClaimDecisionPanel';
import { ClaimDetails } from './ClaimDetails';

function listViewerDocuments(claim: Claim): ThumbnailDocument[] {
  return claim.documents.map((document) => ({
    ...document,
    thumbnailUrl: getThumbnailUrl(claim.id, document.id),
    fetchFile: () => fetchClaimDocument(claim.id, document.id),
  }));
}

export function ClaimReview({ id, onDecided }: ReviewProps): ReactElement {
  const query = useClaim(id);
  const claim = query.data;
  if (!claim) {
    return <ReviewFallback query={query} />;
  }
  return (
    <ReviewLayout
      documents={<DocumentViewer documents={listViewerDocuments(claim)} />}
      header={<ReviewHeader referenceNo={claim.claimNo} state={claim.state} />}
      details={<ClaimDetails claim={claim} />}
      decision={<ClaimDecisionPanel claim={claim} onDecided={onDecided} />}
    />
  );
}
