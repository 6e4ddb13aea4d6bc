/** Converts "(540) 555-0142 ext. 7" to "tel:5405550142,7". The comma is a dialing pause. */
export function getPhoneUrl(phone: string): string {
  const [, number = '', extension] =
    /(\+?[\d(][\d\s()./-]*)(?:,? ?(?:x|ext\D*|#) ?(\d+))?/i.exec(phone) ?? [];
  return `tel:${number.replace(/[^\d+]/g, '')}${extension ? `,${extension}` : ''}`;
}
