import { useStore } from 'zustand';

import { isLocationOff } from '@/stores/position';

import { useServices } from './useServices';

export function useIsLocationOff(): boolean {
  return useStore(useServices().position.store, isLocationOff);
}
