import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control, type UseFormReturn } from 'react-hook-form';

import { createZoneFormValues, zoneFormSchema, type ZoneFormValues } from '@/lib/adminZoneForm';
import type { Zone } from '@/lib/zone';
import type { ZoneUpdateRequest } from '@/services/api/generated';

export type ZoneFormControl = Control<ZoneFormValues, unknown, ZoneUpdateRequest>;

export function useZoneForm(zone: Zone): UseFormReturn<ZoneFormValues, unknown, ZoneUpdateRequest> {
  return useForm({
    resolver: zodResolver(zoneFormSchema),
    defaultValues: createZoneFormValues(zone),
  });
}
