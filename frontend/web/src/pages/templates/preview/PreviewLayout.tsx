import type { TemplateContent } from '@siltline/domain/schemas';
import { useDeferredValue } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { IoPhonePortraitOutline } from 'react-icons/io5';
import { EmptyState } from '../../../components';
import { ChecklistPreview } from './ChecklistPreview';

interface PreviewLayoutProps {
  title: string;
  content: TemplateContent;
  children: ReactNode;
}

/** `children`, beside a panel of a phone's width that shows `content` as an inspector gets it. */
export function PreviewLayout({ title, content, children }: PreviewLayoutProps): ReactElement {
  // A long preview renders in the background, so that it does not delay an edit.
  const previewContent = useDeferredValue(content);
  return (
    <div className="grid grid-cols-1 items-start gap-6 lg:grid-cols-[minmax(0,1fr)_17rem] xl:grid-cols-[minmax(0,1fr)_22.5rem]">
      <div className="space-y-4">{children}</div>
      <section
        aria-label={title}
        className="top-20 flex max-h-[calc(100dvh-6rem)] flex-col overflow-clip rounded-2xl border bg-page shadow-soft lg:sticky"
      >
        <h2 className="bg-card px-4 pb-1 pt-4 text-heading">{title}</h2>
        {previewContent.items.length > 0 ? (
          <ChecklistPreview content={previewContent} />
        ) : (
          <div className="bg-card">
            <EmptyState
              icon={IoPhonePortraitOutline}
              title="Nothing to preview"
              description="Add an item to see it as the inspector will."
            />
          </div>
        )}
      </section>
    </div>
  );
}
