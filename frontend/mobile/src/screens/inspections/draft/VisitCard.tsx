import { hasBmpSection } from '@siltline/domain/checklists';
import { formatTimestamp, getLocalDateTime, getTimestamp } from '@siltline/domain/dates';
import type { CalendarDate } from '@siltline/domain/dates';
import { VISIT_TYPES } from '@siltline/domain/schemas';
import type { Inspection, InspectionResult } from '@siltline/domain/schemas';
import { createEnumOptions, formatEnumValue, joinDetails } from '@siltline/domain/text';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  AppText,
  Button,
  Card,
  DateInput,
  InputFrame,
  PhotoStrip,
  RecordListInput,
  SwitchInput,
  TextInput,
} from '../../../components';
import { useRecord, useSettings } from '../../../sync';
import { ChipInput } from '../ChipInput';
import { useProjectBmpChoices } from '../use-project-bmp-choices';
import { useDraft, useDraftText, useSaveError } from './draft-context';

const WEATHER_OPTIONS = ['Clear', 'Cloudy', 'Rain', 'Snow'].map((label) => ({
  label,
  value: label,
}));

interface VisitCardProps extends Omit<Inspection, 'responses' | 'updatedAt'> {
  suggestedResult: InspectionResult;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
}

export const VisitCard = memo(function VisitCard({
  suggestedResult,
  isExpanded,
  onExpandedChange,
  ...visit
}: VisitCardProps): ReactElement {
  const { template, editor } = useDraft();
  const { timeZone } = useSettings();
  const inspector = useRecord('users', visit.inspectorId);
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
    <Card>
      <View className="gap-0.5">
        <AppText variant="heading" role="heading">
          {template.name}
        </AppText>
        <AppText variant="detail" color="secondary">
          {joinDetails(
            `Version ${template.version}`,
            formatEnumValue(visit.visitType),
            inspector?.displayName,
          )}
        </AppText>
        <AppText variant="detail" color="secondary">
          {formatTimestamp(visit.date, timeZone)}
        </AppText>
        {!visit.siteInaccessible && (
          <AppText variant="detail" color="secondary">
            {`Overall result so far: ${formatEnumValue(visit.result ?? suggestedResult)}`}
          </AppText>
        )}
      </View>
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
    </Card>
  );
});
