import { QueryClient } from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    // A failure is shown at once with a retry button.
    queries: { networkMode: 'always', retry: false },
    // A decision must never be paused and sent later, and a password must not be retained.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});
