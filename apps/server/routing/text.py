"""Unicode normalisation and the diacritic-free forms that matching and search compare."""

import re
import unicodedata

_COMBINING_MARKS = re.compile("[\u0300-\u036f]")
_INVISIBLE_CHARACTERS = re.compile("[\u00ad\u200b\u200c\u2060\ufeff]")
_HORIZONTAL_WHITESPACE = re.compile(r"[^\S\n]+")
_WORD = re.compile(r"[^\W_]+")
# U+00D0 (eth) looks like U+0110 and is what some keyboards produce for it.
_ETH_TO_D_WITH_STROKE = str.maketrans("Ðð", "Đđ")
# Japanese and Chinese keyboards type ASCII in its full-width forms.
_FULL_WIDTH_FORMS = re.compile("[\uff01-\uff5e]+")


def normalize_text(text: str) -> str:
    """Return text in NFC, trimmed, with single spaces and no invisible character or empty line."""
    visible_text = _INVISIBLE_CHARACTERS.sub("", text).translate(_ETH_TO_D_WITH_STROKE)
    narrow_text = _FULL_WIDTH_FORMS.sub(lambda m: unicodedata.normalize("NFKC", m[0]), visible_text)
    lines = unicodedata.normalize("NFC", narrow_text).splitlines()
    trimmed_lines = (_HORIZONTAL_WHITESPACE.sub(" ", line).strip() for line in lines)
    return "\n".join(line for line in trimmed_lines if line)


def fold_text(text: str) -> str:
    """Return text in lower case without diacritics: "Tiền ĐIỆN" becomes "tien dien"."""
    if text.isascii():
        return text.lower()
    decomposed = unicodedata.normalize("NFD", text.translate(_ETH_TO_D_WITH_STROKE).lower())
    return unicodedata.normalize("NFC", _COMBINING_MARKS.sub("", decomposed)).replace("đ", "d")


def build_item_key(note: str) -> str:
    """Return the key under which the category of note is learned: its folded words."""
    return " ".join(_WORD.findall(fold_text(normalize_text(note))))
