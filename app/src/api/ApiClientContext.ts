import { createContext } from 'react';
import { useRequiredContext } from '../react/useRequiredContext';
import type { ApiClient } from './createApiClient';

export const ApiClientContext = createContext<ApiClient | null>(null);

export function useApiClient(): ApiClient {
  return useRequiredContext(ApiClientContext, 'ApiClientContext');
}
