import { createBrowserRouter } from 'react-router';
import { CrashPage } from '../pages/CrashPage';
import { SetupPage } from '../pages/SetupPage';
import { UnavailablePage } from '../pages/UnavailablePage';
import { HomeRoute } from './HomeRoute';
import { SectionRoute } from './SectionRoute';
import { SECTIONS } from './sections';
import { Shell } from './Shell';

export const router = createBrowserRouter(
  [
    { path: '/setup', Component: SetupPage, ErrorBoundary: CrashPage },
    {
      Component: Shell,
      ErrorBoundary: CrashPage,
      children: [
        { index: true, Component: HomeRoute },
        ...SECTIONS.map((section) => ({ path: section.pathPattern, element: <SectionRoute section={section} /> })),
        { path: '*', element: <UnavailablePage reason="notFound" /> },
      ],
    },
  ],
  { basename: import.meta.env.BASE_URL },
);
