import { createContext } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';

import type { DeviceServices } from './deviceServices';

export const ServicesContext = createContext<DeviceServices | null>(null);

export function useServices(): DeviceServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
