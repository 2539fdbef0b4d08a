import { App } from '@ondam/app/App';
import type { Runtime } from '@ondam/app/src/runtime/createRuntime';
import type { ReactNode } from 'react';
import type { FakeServerClient } from './FakeServerClient';
import { SmsBanner } from './SmsBanner';

export function DevRoot({ runtime, fakeServer }: { runtime: Runtime; fakeServer: FakeServerClient }): ReactNode {
  return (
    <>
      <App runtime={runtime} />
      <SmsBanner fakeServer={fakeServer} />
    </>
  );
}
