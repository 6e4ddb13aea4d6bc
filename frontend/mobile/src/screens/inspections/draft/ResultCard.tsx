import { INSPECTION_RESULTS } from '@siltline/domain/schemas';
import type { Inspection, InspectionResult } from '@siltline/domain/schemas';
import { getStatusAppearance } from '@siltline/theme';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, TextInput } from '../../../components';
import { OptionButton } from '../checklist/OptionButton';
import { useDraft, useDraftText } from './draft-context';

interface ResultCardProps extends Pick<Inspection, 'result' | 'notes' | 'siteInaccessible'> {
  suggestedResult: InspectionResult;
}

export const ResultCard = memo(function ResultCard({
  result,
  notes,
  siteInaccessible,
  suggestedResult,
}: ResultCardProps): ReactElement {
  const { editor } = useDraft();
  const notesInput = useDraftText('notes', notes);
  return (
    <Card title={siteInaccessible ? 'No access' : 'Overall result'}>
      {!siteInaccessible && (
        <View role="radiogroup" className="gap-2">
          {INSPECTION_RESULTS.map((option) => (
            <OptionButton
              key={option}
              {...getStatusAppearance(option)}
              description={option === suggestedResult ? 'Suggested by your answers' : undefined}
              isSelected={option === (result ?? suggestedResult)}
              // `null` keeps following the answers.
              onPress={() => editor.saveField('result', option === suggestedResult ? null : option)}
            />
          ))}
        </View>
      )}
      <TextInput label="Notes on this visit" multiline isOptional {...notesInput} />
    </Card>
  );
});
