import { format } from 'date-fns';

import { useAccount } from '@/hooks/useAccount';
import { useAdapters } from '@/hooks/useServices';
import { useSpeciesById } from '@/hooks/useSpecies';
import { useZones } from '@/hooks/zones/useZones';
import { createDiaryCsv } from '@/lib/diaryCsv';
import { getAccountExportUrl } from '@/services/api/account';
import { fetchProfile } from '@/services/api/profile';

import { useAction, type Action } from '@/hooks/useAction';

function createFileName(subject: string, extension: string): string {
  return `shoalbook-${subject}-${format(new Date(), 'yyyy-MM-dd')}.${extension}`;
}

export function useDiaryExport(): Action<[]> {
  const { diary } = useAccount();
  const { files } = useAdapters();
  const speciesById = useSpeciesById();
  const zones = useZones();
  return useAction(async () => {
    // Lets the button show that it is busy before a large diary occupies the thread.
    await new Promise((resolve) => setTimeout(resolve));
    const zoneNamesById = new Map(zones.map(({ id, name }) => [id, name]));
    await files.shareText(
      { fileName: createFileName('diary', 'csv'), mimeType: 'text/csv' },
      createDiaryCsv(diary.listEntries(), speciesById, zoneNamesById),
    );
  });
}

export function useAccountExport(): Action<[]> {
  const { client, credentials } = useAccount();
  const { files } = useAdapters();
  return useAction(async () => {
    // A failed download gives no reason; this request reports no signal or an expired session.
    await fetchProfile(client);
    await files.shareDownload(
      { fileName: createFileName('export', 'zip'), mimeType: 'application/zip' },
      getAccountExportUrl(client),
      { Authorization: `Bearer ${await credentials.getToken()}` },
    );
  });
}
