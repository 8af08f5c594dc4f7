import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil';
import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { DiscardDialog } from '@/components/common/DiscardDialog';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { ListGroup } from '@/components/common/ListGroup';
import { Notice } from '@/components/common/Notice';
import { OfflineNotice } from '@/components/common/OfflineNotice';
import { Screen } from '@/components/common/Screen';
import { TextField } from '@/components/common/TextField';
import { DateTimeRow } from '@/components/form/DateTimeRow';
import { LocationRow } from '@/components/form/LocationRow';
import { PhotoField } from '@/components/form/PhotoField';
import { useFieldScroll } from '@/hooks/form/useFieldScroll';
import { useReportForm } from '@/hooks/reports/useReportForm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useZoneShape } from '@/hooks/zones/useZoneShape';
import type { Coordinates } from '@/lib/coordinates';
import { MAX_REPORT_DESCRIPTION_LENGTH } from '@/lib/reportForm';
import { coversPoint, getPolygonBounds, padBounds } from '@/lib/zoneGeometry';

import { CategoryField } from './CategoryField';
import { IdentityBanner } from './IdentityBanner';

const ZONE_MARGIN_RATIO = 0.15;

interface ReportFormProps {
  /** The zone that the report is about. The phone's position is then used only inside it. */
  zoneId?: string;
  onQueued: (reportId: string) => void;
}

export function ReportForm({ zoneId, onQueued }: ReportFormProps): ReactElement {
  const shape = useZoneShape(zoneId);
  const acceptsFix = useCallback(
    (fix: Coordinates) => !zoneId || (shape !== undefined && coversPoint(shape.polygons, fix)),
    [shape, zoneId],
  );
  const { scrollRef, trackFields, scrollToFirstError } = useFieldScroll();
  const form = useReportForm({ acceptsFix, onInvalid: scrollToFirstError, onQueued });
  const [isAddingPhotos, setIsAddingPhotos] = useState(false);
  const guard = useDiscardGuard(form.hasInput);
  const { values, errors, changeField } = form;
  const pinPrompt = shape ? `Place a pin in ${shape.zone.name}` : 'Place a pin';

  return (
    <Screen
      title="Report"
      backKind="close"
      background="surface"
      scrollRef={scrollRef}
      footer={
        <>
          <ErrorNotice error={form.saveError} />
          <Button
            label="Send report"
            isBusy={form.isSubmitting || isAddingPhotos}
            onPress={form.submitReport}
          />
        </>
      }
    >
      <IdentityBanner
        title="Your identity is not attached."
        message="You’ll get a code to follow your report."
      />
      <OfflineNotice message="Your report will wait on this phone. The code comes once it is sent." />
      {form.isRestored && (
        <Notice tone="info" icon={NotePencilIcon} message="This is the report you didn’t finish." />
      )}
      <View onLayout={trackFields('category')}>
        <CategoryField
          value={values.category}
          error={errors.category?.message}
          onChange={(category) => changeField('category', category)}
        />
      </View>
      <View onLayout={trackFields('location', 'observedAt')}>
        <ListGroup variant="outlined">
          <LocationRow
            value={values.location}
            placeholder={zoneId || form.isRestored ? pinPrompt : undefined}
            defaultBounds={shape && padBounds(getPolygonBounds(shape.polygons), ZONE_MARGIN_RATIO)}
            error={errors.location?.message}
            onChange={(location) => changeField('location', location)}
          />
          <DateTimeRow
            value={new Date(values.observedAt)}
            getRange={(now) => ({ maximumDate: now })}
            error={errors.observedAt?.message}
            onChange={(date) => changeField('observedAt', date.toISOString())}
          />
        </ListGroup>
      </View>
      <View onLayout={trackFields('description')}>
        <TextField
          label="Description"
          multiline
          isRequired={values.category === 'other'}
          placeholder="What happened? Boats, gear, how many…"
          hint="Keep yourself out of the text and photos: your name, your boat, your face."
          maxLength={MAX_REPORT_DESCRIPTION_LENGTH}
          value={values.description}
          error={errors.description?.message}
          onChangeText={(description) => changeField('description', description)}
        />
      </View>
      <PhotoField
        photos={values.photos}
        onChange={form.changePhotos}
        onBusyChange={setIsAddingPhotos}
      />
      <DiscardDialog guard={guard} title="Discard this report?" onDiscard={form.discardInput} />
    </Screen>
  );
}
