import { useAccount } from '@/hooks/useAccount';
import { useAction, type Action } from '@/hooks/useAction';
import { useAdapters } from '@/hooks/useServices';
import { useShareDownload } from '@/hooks/useShareDownload';
import { useSpeciesById } from '@/hooks/useSpecies';
import { useZones } from '@/hooks/zones/useZones';
import { createDiaryCsv } from '@/lib/diaryCsv';
import { formatExportFileName } from '@/lib/formatting';
import { getAccountExportUrl } from '@/services/api/account';
import { fetchProfile } from '@/services/api/profile';

export function useDiaryExport(): Action<[]> {
  const { diary } = useAccount();
  const { files } = useAdapters();
  const speciesById = useSpeciesById();
  const zones = useZones();
  return useAction(async () => {
    const zoneNamesById = new Map(zones.map(({ id, name }) => [id, name]));
    await files.shareText(
      { fileName: formatExportFileName('diary', 'csv', new Date()), mimeType: 'text/csv' },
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
      { fileName: formatExportFileName('export', 'zip', new Date()), mimeType: 'application/zip' },
      getAccountExportUrl(client),
    );
  });
}
