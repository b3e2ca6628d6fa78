import type { TFunction } from 'i18next';

export interface TextRules {
  /** Longer text is refused with a message. The input's own limit would truncate pasted text. */
  maxLength: number;
  /** Makes the field required. */
  requiredMessage?: string;
}

/** Counts characters as the server does: trimmed, in NFC. */
export function buildTextValidator(
  { maxLength, requiredMessage }: TextRules,
  t: TFunction
): (text: string) => string | true {
  return text => {
    const characterCount = [...text.trim().normalize('NFC')].length;
    if (characterCount === 0) return requiredMessage ?? true;
    return characterCount <= maxLength || t('common.textTooLong', { maxLength });
  };
}
