import type { ReactElement, ReactNode } from 'react';
import { Button } from '../../components';

export interface StepNavigationProps {
  onBack: () => void;
  onNext: () => void;
}

export function StepActions({
  onBack,
  children,
}: {
  onBack?: () => void;
  children: ReactNode;
}): ReactElement {
  return (
    <div className="sticky bottom-0 -mx-1 flex items-center gap-2 border-t bg-page px-1 py-3">
      {onBack && <Button onClick={onBack}>Back</Button>}
      <div className="ml-auto flex min-w-0 items-center gap-3">{children}</div>
    </div>
  );
}
