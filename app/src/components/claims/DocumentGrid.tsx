import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClaimDraftApi } from '../../api/claimDrafts';
import type { ClaimDocument } from '../../api/types';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { getDocumentFile } from '../../lib/claims';
import { spacing } from '../../theme/tokens';
import { FileThumbnail } from '../documents/FileThumbnail';
import { FileTile } from '../documents/FileTile';
import { useToast } from '../shared/Toast';

/** Thumbnails of stored documents. One that is not yet submitted can be removed. */
export function DocumentGrid({ claimId, documents }: { claimId: string; documents: ClaimDocument[] }): ReactNode {
  if (documents.length === 0) {
    return null;
  }
  return (
    <View style={styles.grid}>
      {documents.map((document) => (
        <DocumentTile key={document.id} claimId={claimId} document={document} />
      ))}
    </View>
  );
}

function DocumentTile({ claimId, document }: { claimId: string; document: ClaimDocument }): ReactNode {
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { removeDocument } = useClaimDraftApi(claimId);
  const removal = useMutation({
    mutationFn: () => removeDocument(document.id),
    onError: (error) => showToast(getErrorMessage(error)),
  });
  return (
    <FileTile
      fileName={document.fileName}
      isRemoving={removal.isPending}
      onRemove={document.isSubmitted ? undefined : removal.mutate}
    >
      <FileThumbnail file={getDocumentFile(claimId, document)} />
    </FileTile>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
