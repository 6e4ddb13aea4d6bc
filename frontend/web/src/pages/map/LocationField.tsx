import type { ReactNode } from 'react';
import type { FieldProps } from '../../components';

export function LocationField(_props: FieldProps & { allowsPolygon?: boolean }): ReactNode {
  return null;
}
