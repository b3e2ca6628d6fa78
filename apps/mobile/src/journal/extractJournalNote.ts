// Each word is matched with and without diacritics, so that the note keeps the text as typed.
const VERB = '(?:ghi|vi[eế]t|th[eê]m|l[uư]u|ch[eé]p|add|write|log)';
const PREPOSITION = '(?: (?:ti[eế]p|v[aà]o|v[oô]|to|in|my))*';
const JOURNAL = '(?:nh[aậuự]t k[iíyý]|nk|journal|diary)';
const COURTESY =
  '(?: (?:gi[uú]p|gi[uù]m|d[uù]m|h[oộ])(?: (?:m[iì]nh|t[oô]i|tui|em))?)?(?: (?:n[eè]|nh[eé]|nha|[oơ]i|entry))?';
const TODAY = '(?:h[oô]m nay|today)';

const REQUEST_PATTERNS = [
  // "nhật ký hôm nay: …". A heading with another date is left to the server.
  `(?:${VERB}${PREPOSITION} |dear )?${JOURNAL}${COURTESY}(?: ${TODAY})? ?(?:[:,.\\n]|- )`,
  // "ghi vào nhật ký là …", but not the question "viết nhật ký là gì".
  `${VERB}${PREPOSITION} ${JOURNAL}${COURTESY} (?:l[aà]|r[aằ]ng|that) (?=\\S+ \\S[^?]*$)`,
  // "ghi nhật ký hôm nay đi dạo hồ"
  `${VERB}${PREPOSITION} ${JOURNAL}${COURTESY} (?=${TODAY}(?: \\S+){3}[^?]*$)`,
].map(pattern => new RegExp(`^${pattern}`, 'i'));

/** The note of a message that starts by asking to write in today's journal; otherwise null. */
export function extractJournalNote(input: string): string | null {
  const text = input.normalize('NFC').trim();
  const request = REQUEST_PATTERNS.find(pattern => pattern.test(text));
  const note = request ? text.replace(request, '').trim() : '';
  return /^[.,:]*$/.test(note) ? null : note;
}
