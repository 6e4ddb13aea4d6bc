import type { TemplateContent } from '@siltline/domain/schemas';
import { createExampleBmps } from '@siltline/domain/templates';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components';
import { useRecords } from '../../sync';
import { ChecklistPreview } from '../inspections/checklist/ChecklistPreview';

export function TemplatePreview({ content }: { content: TemplateContent }): ReactElement {
  const bmpTypes = useRecords('bmp-types');
  const exampleBmps = useMemo(() => createExampleBmps(content, bmpTypes), [content, bmpTypes]);
  if (content.items.length === 0) {
    return (
      <EmptyState
        icon="eye-outline"
        title="Nothing to preview"
        message="Add an item to see it as the inspector will."
      />
    );
  }
  return <ChecklistPreview template={content} inspectedBmps={exampleBmps} />;
}
