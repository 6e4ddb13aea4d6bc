import type { ReactElement, ReactNode } from 'react';
import { IoDownloadOutline } from 'react-icons/io5';
import { Button } from '../ui/Button';
import type { ButtonStyleProps } from '../ui/Button';
import { useDownload } from './download';
import type { DownloadRequest } from './download';

interface DownloadButtonProps extends DownloadRequest, ButtonStyleProps {
  children: ReactNode;
}

export function DownloadButton({
  path,
  params,
  fileName,
  ...buttonProps
}: DownloadButtonProps): ReactElement {
  const download = useDownload();
  return (
    <Button
      icon={IoDownloadOutline}
      isLoading={download.isPending}
      onClick={() => download.mutate({ path, params, fileName })}
      {...buttonProps}
    />
  );
}
