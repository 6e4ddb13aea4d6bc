/** The first letters of the first two words of `name`, in upper case. */
export function getInitials(name: string): string {
  const letters = name.split(/\s+/, 2).map(([firstCharacter]) => firstCharacter);
  return letters.join('').toUpperCase();
}
