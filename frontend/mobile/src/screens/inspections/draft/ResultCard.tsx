import { INSPECTION_RESULTS } from '@siltline/domain/schemas';
import type { Inspection, InspectionResult } from '@siltline/domain/schemas';
import { getStatusAppearance } from '@siltline/theme';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, TextInput } from '../../../components';
import { OptionButton } from '../checklist/OptionButton';
import { useDraft, useDraftText, useSuggestedResult } from './draft-context';

interface ResultOptionProps {
  option: InspectionResult;
  isSuggested: boolean;
  isSelected: boolean;
}

const ResultOption = memo(function ResultOption({
  option,
  isSuggested,
  isSelected,
}: ResultOptionProps): ReactElement {
  const { editor } = useDraft();
  return (
    <OptionButton
      {...getStatusAppearance(option)}
      description={isSuggested ? 'Suggested by your answers' : undefined}
      isSelected={isSelected}
      // `null` keeps following the answers.
      onPress={() => editor.saveField('result', isSuggested ? null : option)}
    />
  );
});

function ResultOptions({ result }: Pick<Inspection, 'result'>): ReactElement[] {
  const suggestedResult = useSuggestedResult();
  return INSPECTION_RESULTS.map((option) => (
    <ResultOption
      key={option}
      option={option}
      isSuggested={option === suggestedResult}
      isSelected={option === (result ?? suggestedResult)}
    />
  ));
}

export const ResultCard = memo(function ResultCard({
  result,
  notes,
  siteInaccessible,
}: Pick<Inspection, 'result' | 'notes' | 'siteInaccessible'>): ReactElement {
  const notesInput = useDraftText('notes', notes);
  return (
    <Card title={siteInaccessible ? 'No access' : 'Overall result'}>
      {!siteInaccessible && (
        <View role="radiogroup" className="gap-2">
          <ResultOptions result={result} />
        </View>
      )}
      <TextInput label="Notes on this visit" multiline isOptional {...notesInput} />
    </Card>
  );
});
