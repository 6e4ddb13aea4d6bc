import type { WorkItem, WorkItemStatus } from '@siltline/domain/schemas';
import type { ReactNode } from 'react';
import { IoArrowForwardOutline } from 'react-icons/io5';
import { Button, useAction, useRecordMutations } from '../../components';

const NEXT_STEPS: Partial<Record<WorkItemStatus, { status: WorkItemStatus; label: string }>> = {
  open: { status: 'in_progress', label: 'Mark in progress' },
  in_progress: { status: 'done', label: 'Mark done' },
  done: { status: 'verified', label: 'Mark verified' },
};

export function AdvanceStatusButton({ workItem }: { workItem: WorkItem }): ReactNode {
  const { updateRecord } = useRecordMutations('work-items');
  const statusChange = useAction(
    (status: WorkItemStatus) => updateRecord(workItem, { status }),
    'Work item saved.',
  );
  const step = NEXT_STEPS[workItem.status];
  if (!step) return null;
  return (
    <Button
      variant="primary"
      icon={IoArrowForwardOutline}
      isLoading={statusChange.isPending}
      onClick={() => statusChange.mutate(step.status)}
    >
      {step.label}
    </Button>
  );
}
