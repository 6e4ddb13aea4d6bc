export function getReleaseDateLabel(status: string): string {
  return status === 'called' ? 'Called date' : 'Released date';
}
