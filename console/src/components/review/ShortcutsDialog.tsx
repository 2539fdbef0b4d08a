import { Button, Group, Kbd, Modal, SimpleGrid, Stack, Text, Title } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type ShortcutName, SHORTCUTS } from '../../lib/shortcuts';

interface ShortcutRow {
  action: string;
  keys: string;
}

export function ShortcutsDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();

  function createRows(...names: ShortcutName[]): ShortcutRow[] {
    return names.map((name) => ({ action: t(`shortcuts.names.${name}`), keys: SHORTCUTS[name].label }));
  }

  const groups = [
    { title: t('shortcuts.queue'), rows: createRows('nextItem', 'previousItem', 'search', 'showHelp') },
    {
      title: t('documents.title'),
      rows: createRows('nextDocument', 'previousDocument', 'zoomIn', 'zoomOut', 'resetZoom', 'rotate'),
    },
    {
      title: t('review.decision'),
      rows: [
        ...createRows('startReview', 'approve', 'requestInformation', 'reject'),
        { action: t('shortcuts.submit'), keys: 'Ctrl + Enter' },
        { action: t('shortcuts.leaveField'), keys: 'Esc' },
      ],
    },
  ];

  return (
    <Modal opened size={760} title={t('shortcuts.title')} onClose={onClose}>
      <SimpleGrid cols={{ base: 1, sm: 3 }} spacing="xl">
        {groups.map(({ title, rows }) => (
          <Stack key={title} gap={10}>
            <Title order={3}>{title}</Title>
            {rows.map(({ action, keys }) => (
              <Group key={keys} justify="space-between" wrap="nowrap">
                <Text size="sm">{action}</Text>
                <Kbd>{keys}</Kbd>
              </Group>
            ))}
          </Stack>
        ))}
      </SimpleGrid>
      <Button fullWidth variant="light" mt="lg" onClick={onClose}>
        {t('common.close')}
      </Button>
    </Modal>
  );
}
