/** Lower case without diacritics, for matching: "Tiền ĐIỆN" becomes "tien dien". */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/đ/g, 'd');
}
