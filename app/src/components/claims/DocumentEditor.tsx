import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useClaimDraftApi } from '../../api/claimDrafts';
import type { Claim } from '../../api/types';
import type { UploadQueueState } from '../../hooks/useUploadQueue';
import { listNewDocuments } from '../../lib/claims';
import { spacing } from '../../theme/tokens';
import { FileSourceButtons } from '../documents/FileSourceButtons';
import { UploadList } from '../documents/UploadList';
import { AppText } from '../shared/AppText';
import { SplitRow } from '../shared/SplitRow';
import { DocumentGrid } from './DocumentGrid';

interface DocumentEditorProps {
  claim: Claim;
  uploadQueue: UploadQueueState;
}

/** Adds and removes the documents of the claim's next submission. */
export function DocumentEditor({ claim, uploadQueue: { queue, uploads } }: DocumentEditorProps): ReactNode {
  const { t } = useTranslation();
  const { reloadClaim } = useClaimDraftApi(claim.id);
  const documents = listNewDocuments(claim);

  function removeUpload(uploadId: string): void {
    queue.removeUpload(uploadId);
    // The server may have stored the file although no response arrived.
    void reloadClaim();
  }

  return (
    <>
      <SplitRow style={styles.summary}>
        <AppText role="status" weight="semibold">
          {t('claims.documents.addedCount', {
            addedCount: documents.length,
            maxCount: documents.length + claim.remainingDocumentCount,
          })}
        </AppText>
        <AppText variant="caption" color="caption">
          {t('claims.documents.formats')}
        </AppText>
      </SplitRow>
      <DocumentGrid claimId={claim.id} documents={documents} />
      <UploadList uploads={uploads} onRetry={(uploadId) => queue.retryUpload(uploadId)} onRemove={removeUpload} />
      <FileSourceButtons
        sources={['camera', 'library', 'files']}
        screenUrl={`/claims/${claim.id}/edit`}
        maxCount={Math.max(0, claim.remainingDocumentCount - uploads.length)}
        onPick={(files) => queue.addFiles(files)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { marginHorizontal: spacing.xs, marginTop: spacing.sm },
});
