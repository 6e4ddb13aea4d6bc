import type { TemplateContent } from '@siltline/domain/schemas';
import { createNewDraft, describeSize } from '@siltline/domain/templates';
import type { ReactElement } from 'react';
import { IoAddOutline } from 'react-icons/io5';
import { Button, Card, useAction, useRecordMutations } from '../../components';
import { useStartDraft } from './stored-drafts';

function Starter({ starter }: { starter: TemplateContent }): ReactElement {
  const { createRecord } = useRecordMutations('templates');
  const startDraft = useStartDraft();
  const addAction = useAction(() => createRecord(starter), 'Checklist added');
  return (
    <li className="flex flex-col rounded-xl border p-4">
      <h3 className="font-semibold">{starter.name}</h3>
      <p className="mb-3 mt-0.5 flex-1 text-caption text-secondary">
        {describeSize(starter)}: {starter.sections.map(({ title }) => title).join(' · ')}
      </p>
      <div className="flex gap-2">
        <Button
          size="small"
          icon={IoAddOutline}
          aria-label={`Add ${starter.name}`}
          isLoading={addAction.isPending || addAction.isSuccess}
          onClick={() => addAction.mutate()}
        >
          Add
        </Button>
        <Button
          size="small"
          variant="ghost"
          aria-label={`Customize ${starter.name}`}
          onClick={() => startDraft(createNewDraft(starter))}
        >
          Customize
        </Button>
      </div>
    </li>
  );
}

export function StartersCard({ starters }: { starters: TemplateContent[] }): ReactElement | null {
  if (starters.length === 0) return null;
  return (
    <Card
      title="Starter checklists"
      description="Their limits and deadlines are examples. Check them against your permit."
    >
      <ul className="grid gap-3 md:grid-cols-2">
        {starters.map((starter) => (
          <Starter key={starter.name} starter={starter} />
        ))}
      </ul>
    </Card>
  );
}
