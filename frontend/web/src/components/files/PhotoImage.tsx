import { getPhotoUrl } from '@siltline/domain/schemas';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { useApiClient } from '../../session/authentication';
import { Spinner } from '../ui/Spinner';

interface PhotoImageProps {
  photoId: string;
  alt: string;
  size?: 'thumbnail';
  className?: string;
}

/** Loads an uploaded photo with the access token, which an `img` element cannot send. */
export function PhotoImage({ photoId, alt, size, className }: PhotoImageProps): ReactElement {
  const apiClient = useApiClient();
  const [objectUrl, setObjectUrl] = useState<string>();
  const { data: file, isError } = useQuery({
    queryKey: ['photo', photoId, size],
    queryFn: ({ signal }) =>
      apiClient.requestBinary({ path: getPhotoUrl(photoId), query: { size }, signal }),
    // An uploaded file is never replaced.
    staleTime: Infinity,
  });

  useEffect(() => {
    if (!file) return;
    const url = URL.createObjectURL(new Blob([file.bytes], { type: file.contentType }));
    setObjectUrl(url);
    return () => URL.revokeObjectURL(url);
  }, [file]);

  if (file && objectUrl) return <img src={objectUrl} alt={alt} className={className} />;
  return isError ? (
    <span className="p-2 text-caption">This photo could not be loaded.</span>
  ) : (
    <Spinner />
  );
}
