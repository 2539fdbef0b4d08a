import type { ReactElement } from 'react';
import { Route, Routes } from 'react-router';
import { CultureLayout } from '../components/culture/CultureLayout';
import { ItemEditor } from '../components/culture/ItemEditor';
import { CultureDailyPage } from '../pages/CultureDailyPage';
import { CultureImportPage } from '../pages/CultureImportPage';
import { CultureItemPage } from '../pages/CultureItemPage';
import { CultureListPage } from '../pages/CultureListPage';
import { UnavailablePage } from '../pages/UnavailablePage';

export function CultureRoutes(): ReactElement {
  return (
    <Routes>
      <Route element={<CultureLayout />}>
        <Route index element={<CultureListPage />} />
        <Route path="daily" element={<CultureDailyPage />} />
        <Route path="import" element={<CultureImportPage />} />
      </Route>
      <Route path="new" element={<ItemEditor initialItem={null} />} />
      <Route path=":id" element={<CultureItemPage />} />
      <Route path="daily/:id" element={<CultureItemPage />} />
      <Route path="*" element={<UnavailablePage reason="notFound" />} />
    </Routes>
  );
}
