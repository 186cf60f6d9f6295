import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { queryClient } from '../queries/queryClient';
import { ServicesContext } from '../services/ServicesContext';
import type { Services } from '../services/types';

/** Returns a `wrapper` that provides the app's query client and the given stubs of `services`. */
export function createQueryWrapper(services: { [Name in keyof Services]?: unknown } = {}) {
  return function QueryWrapper({ children }: { children: ReactNode }) {
    return (
      <ServicesContext value={services as Services}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ServicesContext>
    );
  };
}
