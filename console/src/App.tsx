import { MantineProvider } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import faviconUrl from '@ondam/app/assets/favicon.png';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { RouterProvider } from 'react-router/dom';
import { queryClient } from './api/queryClient';
import { i18n } from './i18n/i18n';
import { router } from './navigation/router';
import { resolveCssVariables } from './theme/cssVariables';
import { theme } from './theme/theme';

export function App(): ReactElement {
  return (
    <I18nextProvider i18n={i18n}>
      <QueryClientProvider client={queryClient}>
        <MantineProvider theme={theme} cssVariablesResolver={resolveCssVariables} defaultColorScheme="auto">
          <link rel="icon" href={faviconUrl} />
          <Notifications position="bottom-left" containerWidth={380} />
          <RouterProvider router={router} />
        </MantineProvider>
      </QueryClientProvider>
    </I18nextProvider>
  );
}
