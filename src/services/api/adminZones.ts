import type { AxiosRequestConfig } from 'axios';
import { millisecondsInMinute } from 'date-fns/constants';

import type { UploadPart } from '@/services/device/files';

import type { ApiClient } from './client';
import {
  deleteZone,
  getAdminZone,
  importZones,
  inspectZoneFile,
  listAdminZones,
  updateZone,
  type ZoneFileInspection,
  type ZoneImportRequest,
  type ZoneImportResponse,
  type ZoneSummary,
  type ZoneUpdateRequest,
} from './generated';
import { castToBlob, serializeMultipart } from './multipart';

/** Covers 50 MB at 1 Mbit/s, and the 30 s that the server then needs for it. */
const ZONE_FILE_TIMEOUT_MS = 10 * millisecondsInMinute;

export interface ZoneFileUpload {
  part: UploadPart;
  signal: AbortSignal;
  /** Called with the fraction of the file that has been sent, from 0 to 1. */
  onProgress: (progress: number) => void;
}

function createUploadOptions({ signal, onProgress }: ZoneFileUpload): Pick<
  AxiosRequestConfig,
  'signal' | 'timeout' | 'onUploadProgress'
> & {
  bodySerializer: typeof serializeMultipart;
} {
  return {
    bodySerializer: serializeMultipart,
    signal,
    timeout: ZONE_FILE_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  };
}

/** Resolves to the zones of the admin's organisations, by name. */
export async function fetchAdminZones(client: ApiClient): Promise<ZoneSummary[]> {
  const { data } = await listAdminZones({ client });
  return data.zones;
}

export async function fetchAdminZone(client: ApiClient, zoneId: string): Promise<ZoneSummary> {
  const { data } = await getAdminZone({ client, path: { zone_id: zoneId } });
  return data;
}

export async function sendZoneChanges(
  client: ApiClient,
  zoneId: string,
  body: ZoneUpdateRequest,
): Promise<ZoneSummary> {
  const { data } = await updateZone({ client, path: { zone_id: zoneId }, body });
  return data;
}

export async function sendZoneDeletion(client: ApiClient, zoneId: string): Promise<void> {
  await deleteZone({ client, path: { zone_id: zoneId } });
}

export async function fetchZoneFileInspection(
  client: ApiClient,
  upload: ZoneFileUpload,
): Promise<ZoneFileInspection> {
  const body = { file: castToBlob(upload.part) };
  const { data } = await inspectZoneFile({ client, body, ...createUploadOptions(upload) });
  return data;
}

export async function sendZoneImport(
  client: ApiClient,
  upload: ZoneFileUpload,
  parameters: Omit<ZoneImportRequest, 'file'>,
): Promise<ZoneImportResponse> {
  const body = { ...parameters, file: castToBlob(upload.part) };
  const { data } = await importZones({ client, body, ...createUploadOptions(upload) });
  return data;
}
