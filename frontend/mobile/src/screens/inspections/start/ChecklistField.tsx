import { hasBmpSection } from '@siltline/domain/checklists';
import type { TemplateVersion } from '@siltline/domain/schemas';
import { formatCount, joinDetails } from '@siltline/domain/text';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { InputFrame, useFormField } from '../../../components';
import { OptionButton } from '../checklist/OptionButton';

interface ChecklistFieldProps {
  versions: TemplateVersion[];
  /** This template is listed first, and is selected until the user makes a choice. */
  suggestedId: string | null;
}

export function ChecklistField({ versions, suggestedId }: ChecklistFieldProps): ReactElement {
  const { value, onChange, ...frameProps } = useFormField(
    { name: 'templateId', label: 'Checklist' },
    '',
  );
  const [chosenId, setChosenId] = useState<string | null>(null);
  const orderedVersions = [
    ...versions.filter(({ templateId }) => templateId === suggestedId),
    ...versions.filter(({ templateId }) => templateId !== suggestedId),
  ];

  useEffect(() => {
    onChange(chosenId ?? suggestedId ?? '');
  }, [chosenId, suggestedId, onChange]);

  return (
    <InputFrame {...frameProps}>
      <View role="radiogroup" className="gap-2">
        {orderedVersions.map((version) => (
          <OptionButton
            key={version.id}
            label={version.name}
            description={joinDetails(
              `Version ${version.version}`,
              formatCount(version.items.length, 'item'),
              hasBmpSection(version) && 'Per BMP',
            )}
            isSelected={version.templateId === value}
            onPress={() => setChosenId(version.templateId)}
          />
        ))}
      </View>
    </InputFrame>
  );
}
