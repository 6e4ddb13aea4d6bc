import { IMPORT_RESOURCES, canImport, getImportDefinition } from '@siltline/domain/imports';
import type { ImportResource, SourceOptions } from '@siltline/domain/imports';
import { capitalizeText } from '@siltline/domain/text';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Button, Card, Dropzone, LoadingState, useSession } from '../../components';
import type { ImportDraft } from './draft';
import { StepActions } from './StepActions';

const DESCRIPTIONS: Record<ImportResource, string> = {
  bmps: 'Matched by external ID, or by project and name',
  projects: 'Matched by permit number',
  contacts: 'Matched by email, or by name and organization',
  'bmp-types': 'With their removal efficiencies. Matched by name',
  'loading-rates': 'In pounds per acre a year. Matched by land use',
};

interface FileStepProps {
  /** The earlier choice, when the user has come back to this step. */
  draft: ImportDraft | null;
  isReading: boolean;
  onFile: (file: File, source: SourceOptions) => void;
  onNext: () => void;
}

function describeReplacement({ file, isImported }: ImportDraft): string {
  const keptText = `A file with the same columns keeps your choices for ${file.name}.`;
  return isImported
    ? keptText
    : `${keptText} None of its rows is imported yet, so choose the whole corrected file, not only its rejected rows.`;
}

export function FileStep({ draft, isReading, onFile, onNext }: FileStepProps): ReactElement {
  const { user } = useSession();
  const [resource, setResource] = useState(draft?.options.resource ?? 'bmps');
  return (
    <>
      <Card
        title="What does the file list?"
        description="A row that matches an existing record updates it, so importing a file twice adds nothing twice."
      >
        <fieldset
          aria-label="Kind of record"
          disabled={isReading}
          className="grid gap-3 sm:grid-cols-2 lg:grid-cols-3"
        >
          {IMPORT_RESOURCES.filter((option) => canImport(user.role, option)).map((option) => (
            <label
              key={option}
              className="flex cursor-pointer items-start gap-2.5 rounded-xl border p-3 hover:bg-input has-[:checked]:border-primary"
            >
              <input
                type="radio"
                name="resource"
                checked={option === resource}
                className="mt-0.5 size-4 shrink-0 accent-primary"
                onChange={() => setResource(option)}
              />
              <span>
                <span className="block font-semibold">
                  {capitalizeText(getImportDefinition(option).pluralLabel)}
                </span>
                <span className="text-caption text-secondary">{DESCRIPTIONS[option]}</span>
              </span>
            </label>
          ))}
        </fieldset>
      </Card>
      <Card
        title="File"
        description={draft?.options.resource === resource ? describeReplacement(draft) : undefined}
      >
        {isReading ? (
          <LoadingState label="Reading the file…" />
        ) : (
          <Dropzone
            label="File to import"
            hint="CSV, XLSX or GeoJSON in WGS84, up to 50 MB and 100,000 rows."
            multiple={false}
            onFiles={([file]) => file && onFile(file, { resource })}
          />
        )}
      </Card>
      {draft && (
        <StepActions>
          <span className="truncate text-secondary">{draft.file.name}</span>
          <Button
            variant="primary"
            isLoading={isReading}
            onClick={() =>
              resource === draft.options.resource ? onNext() : onFile(draft.file, { resource })
            }
          >
            Continue
          </Button>
        </StepActions>
      )}
    </>
  );
}
