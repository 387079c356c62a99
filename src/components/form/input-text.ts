/** Prepares a formatted number for a text field, where an added digit would misplace its commas. */
export function removeGrouping(formattedNumber: string): string {
  return formattedNumber.replace(/,/g, '');
}
