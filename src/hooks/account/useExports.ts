import { format } from 'date-fns';

import { useAccount } from '@/hooks/useAccount';
import { useAction, type Action } from '@/hooks/useAction';
import { useAdapters } from '@/hooks/useServices';
import { useShareDownload } from '@/hooks/useShareDownload';
import { useSpeciesById } from '@/hooks/useSpecies';
import { useZones } from '@/hooks/zones/useZones';
import { createDiaryCsv } from '@/lib/diaryCsv';
import { getAccountExportUrl } from '@/services/api/account';
import { fetchProfile } from '@/services/api/profile';

function createFileName(subject: string, extension: string): string {
  return `shoalbook-${subject}-${format(new Date(), 'yyyy-MM-dd')}.${extension}`;
}

export function useDiaryExport(): Action<[]> {
  const { diary } = useAccount();
  const { files } = useAdapters();
  const speciesById = useSpeciesById();
  const zones = useZones();
  return useAction(async () => {
    const zoneNamesById = new Map(zones.map(({ id, name }) => [id, name]));
    await files.shareText(
      { fileName: createFileName('diary', 'csv'), mimeType: 'text/csv' },
      await createDiaryCsv(diary.listEntries(), speciesById, zoneNamesById),
    );
  });
}

export function useAccountExport(): Action<[]> {
  const { client } = useAccount();
  const shareDownload = useShareDownload();
  return useAction(async () => {
    // Only for its error, which says why a download would fail.
    await fetchProfile(client);
    await shareDownload(
      { fileName: createFileName('export', 'zip'), mimeType: 'application/zip' },
      getAccountExportUrl(client),
    );
  });
}
