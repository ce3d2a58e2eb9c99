import { QueryClient } from '@tanstack/react-query';

/** Most queries read the device's own database, so none may pause offline, and a failure shows at once. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
    mutations: { networkMode: 'always' },
  },
});
