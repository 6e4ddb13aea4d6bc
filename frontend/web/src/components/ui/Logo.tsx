import type { ReactElement } from 'react';

export function Logo({ size }: { size: number }): ReactElement {
  return <img src={`${import.meta.env.BASE_URL}logo.svg`} alt="" width={size} height={size} />;
}
