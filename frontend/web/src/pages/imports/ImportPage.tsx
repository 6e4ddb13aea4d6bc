import { useState } from 'react';
import type { ReactElement } from 'react';
import { PageHeader } from '../../components';
import { ImportWizard } from './ImportWizard';

export function ImportPage(): ReactElement {
  const [wizardKey, setWizardKey] = useState(0);
  return (
    <div className="max-w-5xl">
      <PageHeader
        title="Import"
        description="Bring in a spreadsheet or a map layer. You see a preview before any row is saved."
      />
      <ImportWizard key={wizardKey} onRestart={() => setWizardKey(wizardKey + 1)} />
    </div>
  );
}
