import { createDetailsForm } from '@siltline/domain/templates';
import type { ReactElement } from 'react';
import { IoCreateOutline } from 'react-icons/io5';
import { Button, Card } from '../../../components';
import { useEditor } from './editor-context';

export function DetailsCard(): ReactElement {
  const { content, openForm } = useEditor();
  return (
    <Card>
      <div className="flex flex-wrap items-center gap-3">
        <div className="min-w-0 flex-1 basis-48">
          <h2 className="text-heading">{content.name || 'Untitled checklist'}</h2>
          <p className="mt-0.5 text-caption text-secondary">
            {content.certificationStatement ? 'Certification required' : 'No certification'}
          </p>
        </div>
        <Button
          size="small"
          icon={IoCreateOutline}
          onClick={() => openForm(createDetailsForm(content))}
        >
          Name and certification
        </Button>
      </div>
    </Card>
  );
}
