import { hasBmpSection } from '@siltline/domain/checklists';
import type { TemplateVersion } from '@siltline/domain/schemas';
import { formatCount } from '@siltline/domain/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { InputFrame, joinDetails, useFormField } from '../../../components';
import { OptionButton } from '../checklist/OptionButton';

export function ChecklistField({ versions }: { versions: TemplateVersion[] }): ReactElement {
  const { value, onChange, ...frameProps } = useFormField(
    { name: 'templateId', label: 'Checklist' },
    '',
  );
  return (
    <InputFrame {...frameProps}>
      <View role="radiogroup" className="gap-2">
        {versions.map((version) => (
          <OptionButton
            key={version.id}
            label={version.name}
            description={joinDetails(
              `Version ${version.version}`,
              formatCount(version.items.length, 'item'),
              hasBmpSection(version) && 'Per BMP',
            )}
            isSelected={version.templateId === value}
            onPress={() => onChange(version.templateId)}
          />
        ))}
      </View>
    </InputFrame>
  );
}
