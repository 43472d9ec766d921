import { createContext, useContext } from 'react';
import type { DeviceAdapters } from '@/services/device/adapters';

export const DeviceContext = createContext<DeviceAdapters | null>(null);

export function useDevice(): DeviceAdapters {
  const adapters = useContext(DeviceContext);
  if (!adapters) {
    throw new Error('useDevice was called outside AppProviders');
  }
  return adapters;
}
