import { useProfile } from '@/hooks/useAccount';

/** `undefined` for an admin of one organisation, who need not be told which. */
export function useOrganisationName(orgId: string | null): string | undefined {
  const { organisations } = useProfile();
  return organisations.length > 1 ? organisations.find(({ id }) => id === orgId)?.name : undefined;
}
