import { useStore } from 'zustand';

import type { PositionState } from '@/stores/position';

import { useServices } from './useServices';

/** Renders again with every fix, so call it in the smallest component that needs it. */
export function usePosition(): PositionState {
  return useStore(useServices().position.store);
}
