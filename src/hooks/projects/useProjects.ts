import { useStore } from 'zustand';

import { useAccount } from '@/hooks/useAccount';
import type { Project } from '@/lib/project';

const NO_PROJECTS: readonly Project[] = [];

/** The user's projects, the active ones first. Empty until they have been fetched once. */
export function useProjects(): readonly Project[] {
  return useStore(useAccount().projects.store, (state) => state.projects ?? NO_PROJECTS);
}
