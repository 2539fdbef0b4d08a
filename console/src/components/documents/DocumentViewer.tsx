import { Group } from '@mantine/core';
import { type ReactElement, useState } from 'react';
import { useShortcut } from '../../hooks/useShortcut';
import { ShortcutHint } from '../shared/ShortcutHint';
import { DocumentThumbnail } from './DocumentThumbnail';
import type { ThumbnailDocument } from './documentTypes';
import { DocumentView } from './DocumentView';
import classes from './DocumentViewer.module.css';

export function DocumentViewer({ documents }: { documents: ThumbnailDocument[] }): ReactElement {
  const firstNewIndex = documents.findIndex(({ isNew }) => isNew);
  const [selectedIndex, setSelectedIndex] = useState(Math.max(firstNewIndex, 0));
  const selectedDocument = documents[selectedIndex];
  useShortcut('nextDocument', () => setSelectedIndex((index) => Math.min(index + 1, documents.length - 1)));
  useShortcut('previousDocument', () => setSelectedIndex((index) => Math.max(index - 1, 0)));

  return (
    <>
      {selectedDocument && <DocumentView key={selectedDocument.id} document={selectedDocument} />}
      {documents.length > 1 && (
        <Group justify="center" gap={8} wrap="nowrap" c="dimmed">
          <ShortcutHint shortcut="previousDocument" />
          <div className={classes.thumbnails}>
            {documents.map((document, index) => (
              <DocumentThumbnail
                key={document.id}
                document={document}
                isSelected={index === selectedIndex}
                onSelect={() => setSelectedIndex(index)}
              />
            ))}
          </div>
          <ShortcutHint shortcut="nextDocument" />
        </Group>
      )}
    </>
  );
}
