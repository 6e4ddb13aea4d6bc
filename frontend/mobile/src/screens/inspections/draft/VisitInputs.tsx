import { hasBmpSection } from '@siltline/domain/checklists';
import { getLocalDateTime, getTimestamp } from '@siltline/domain/dates';
import type { CalendarDate } from '@siltline/domain/dates';
import { VISIT_TYPES } from '@siltline/domain/schemas';
import { createEnumOptions } from '@siltline/domain/text';
import { memo } from 'react';
import type { ReactElement } from 'react';
import {
  Button,
  DateInput,
  InputFrame,
  PhotoStrip,
  RecordListInput,
  SwitchInput,
  TextInput,
} from '../../../components';
import { useSettings } from '../../../sync';
import { ChipInput } from '../ChipInput';
import { useProjectBmpChoices } from '../use-project-bmp-choices';
import type { Visit } from '../use-visit';
import { useDraft, useDraftText, useSaveError } from './draft-context';

const WEATHER_OPTIONS = ['Clear', 'Cloudy', 'Rain', 'Snow'].map((label) => ({
  label,
  value: label,
}));

export interface VisitInputsProps extends Visit {
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
}

export const VisitInputs = memo(function VisitInputs({
  isExpanded,
  onExpandedChange,
  ...visit
}: VisitInputsProps): ReactElement {
  const { template, editor } = useDraft();
  const { timeZone } = useSettings();
  const bmpChoices = useProjectBmpChoices(visit.projectId);
  const weather = useDraftText('weather', visit.weather);
  const rainfall = useDraftText('rainfallInches', visit.rainfallInches);
  const attendees = useDraftText('attendees', visit.attendees);
  const dateError = useSaveError('date');
  const bmpError = useSaveError('bmpIds');
  const [localDate = '', localTime = ''] = getLocalDateTime(visit.date, timeZone).split('T');
  const hasOwnWeatherText = !WEATHER_OPTIONS.some(({ value }) => value === weather.value);

  function saveDate(date: CalendarDate | null): void {
    if (date) void editor.saveField('date', getTimestamp(date, localTime, timeZone));
  }

  return (
    <>
      <ChipInput
        label="Weather"
        hint={hasOwnWeatherText && !isExpanded ? weather.value : undefined}
        options={WEATHER_OPTIONS}
        value={weather.value}
        onChange={weather.onChange}
      />
      {isExpanded && <TextInput label="Weather in your own words" isOptional {...weather} />}
      {(isExpanded || visit.visitType === 'after_rain') && (
        <TextInput label="Rainfall" unit="in" keyboardType="decimal-pad" isOptional {...rainfall} />
      )}
      {isExpanded && (
        <>
          <TextInput label="Who was on site" autoCapitalize="words" isOptional {...attendees} />
          <InputFrame label="Overview photos" isOptional>
            <PhotoStrip
              parentType="inspection"
              parentId={visit.id}
              captureKey="overviewPhotoIds"
              photoIds={visit.overviewPhotoIds}
              onStart={editor.trackCapture}
              onAdd={(photo) => editor.addPhoto(null, photo.id)}
              onRemove={(photo) => editor.removePhoto(null, photo.id)}
            />
          </InputFrame>
          <DateInput label="Date" value={localDate} error={dateError} onChange={saveDate} />
          <ChipInput
            label="Kind of visit"
            options={createEnumOptions(VISIT_TYPES)}
            value={visit.visitType}
            onChange={(visitType) => editor.saveField('visitType', visitType)}
          />
          <RecordListInput
            {...bmpChoices}
            label="BMPs inspected"
            isOptional={!hasBmpSection(template)}
            value={visit.bmpIds}
            error={bmpError}
            onChange={(bmpIds) => editor.saveField('bmpIds', bmpIds)}
          />
        </>
      )}
      <SwitchInput
        label="Site could not be accessed"
        hint={
          visit.siteInaccessible
            ? 'The visit is logged, but does not count as an inspection.'
            : undefined
        }
        value={visit.siteInaccessible}
        onChange={(isInaccessible) => editor.saveField('siteInaccessible', isInaccessible)}
      />
      <Button
        variant="secondary"
        icon={isExpanded ? 'chevron-up-outline' : 'chevron-down-outline'}
        label={isExpanded ? 'Hide details' : 'Photos and details'}
        onPress={() => onExpandedChange(!isExpanded)}
      />
    </>
  );
});
