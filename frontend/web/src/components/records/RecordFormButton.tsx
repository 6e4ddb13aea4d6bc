import { getMetadata } from '@siltline/domain/resources';
import type { ResourceName } from '@siltline/domain/schemas';
import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { IoAddOutline, IoCreateOutline } from 'react-icons/io5';
import { useNavigate, useSearchParams } from 'react-router';
import { useCanWrite } from '../../session/SessionProvider';
import type { RecordFormDialogProps } from '../forms/FormDialog';
import type { ButtonStyleProps } from '../ui/Button';
import { DialogButton } from '../ui/DialogButton';
import { createLazyComponent } from '../ui/lazy-component';
import { getRecordPath } from './record-names';

const RecordFormDialog = createLazyComponent(
  () => import('../forms/FormDialog'),
  'RecordFormDialog',
);

interface RecordFormButtonProps<Name extends ResourceName>
  extends ButtonStyleProps, Omit<RecordFormDialogProps<Name>, 'onClose' | 'size'> {
  label?: string;
  dialogSize?: RecordFormDialogProps<Name>['size'];
  /** Goes to the record's page after the save, in place of `onSaved`. */
  opensSavedRecord?: boolean;
}

/** Whether the URL has `?edit=<recordId>`. The parameter is removed once it has been read. */
function useEditRequest(recordId: string | undefined): boolean {
  const [searchParams, setSearchParams] = useSearchParams();
  const isEditRequested = searchParams.get('edit') === recordId;
  useEffect(() => {
    if (!isEditRequested) return;
    setSearchParams((params) => [...params].filter(([name]) => name !== 'edit'), { replace: true });
  }, [isEditRequested, setSearchParams]);
  return isEditRequested;
}

/** "New …" or, with `record`, "Edit". Opens `children` as a form. Hidden from roles that may not. */
export function RecordFormButton<Name extends ResourceName>({
  label,
  variant,
  size,
  icon,
  className,
  dialogSize,
  opensSavedRecord,
  onSaved,
  ...dialogProps
}: RecordFormButtonProps<Name>): ReactNode {
  const { resource, record } = dialogProps;
  const navigate = useNavigate();
  const isEditRequested = useEditRequest(dialogProps.fields ? undefined : record?.id);
  if (!useCanWrite(resource, record ? 'update' : 'create')) return null;

  return (
    <DialogButton
      label={label ?? (record ? 'Edit' : `New ${getMetadata(resource).label}`)}
      icon={icon ?? (record ? IoCreateOutline : IoAddOutline)}
      isInitiallyOpen={isEditRequested}
      {...{ variant, size, className }}
    >
      {(closeDialog) => (
        <RecordFormDialog
          {...dialogProps}
          size={dialogSize}
          onClose={closeDialog}
          onSaved={opensSavedRecord ? ({ id }) => navigate(getRecordPath(resource, id)) : onSaved}
        />
      )}
    </DialogButton>
  );
}
