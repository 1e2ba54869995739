/** Removes separators, and the trunk prefix of a number written as "+44 (0)117 …". */
export function buildPhoneUrl(phone: string): string {
  return `tel:${phone.replace(/^(\+\d+\s*)\(0\)/, '$1').replace(/[^\d+]/g, '')}`;
}
