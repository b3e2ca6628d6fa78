"""Extracts the word or phrase that a lookup sentence asks about."""

import re
from dataclasses import dataclass
from itertools import groupby

from routing.spelling import is_syllable
from routing.text import fold_text, normalize_text

_QUOTED_TERM = re.compile(r"""["“]([^"”]+)["”]|(?<!\w)['‘](.+?)['’](?!\w)""")
_TO_ENGLISH = re.compile(r"\b(tieng anh|(in|into|to) english|english (word )?for|do you say)\b")
_DICTIONARY_DETAIL = re.compile(
    r"\b(phat am|phien am|doc (la )?(sao|the nao)|dong nghia|trai nghia|qua khu cua"
    r"|so nhieu cua|another word for|pronounce|pronunciation of"
    r"|synonyms? (for|of)|opposite of|past tense)\b"
)
_COMPARISON = re.compile(r"\b(phan biet|khac nhau|khac gi|difference|vs)\b")
_CONJUNCTION = re.compile(r" (?:với|voi|và|va|and|or|vs) ")

# These patterns match folded text. The term follows the last prefix and ends at the first suffix.
_LANGUAGE = r"(?:(?:dich|nghia|noi|doc) )?(?:(?:sang|qua|ra|bang|trong) )?tieng (?:anh|viet)"
_NOUN_MARKER = r"(?:cum tu|thanh ngu|tu|chu|cum|cau)"
_HELP = r"(?: (?:giup|gium|dum|ho)(?: (?:minh|em|toi|tui))?)?"
_PREFIX = re.compile(
    rf"^(?:(?:\w+ oi|cho (?:\w+ )?hoi|please|can you|ket,),? )*(?:"
    rf"(?:tra tu dien|tra|dich|translate|giai thich|giai nghia){_HELP}"
    rf"(?: {_LANGUAGE}:?| nghia(?: cua)?)?"
    r"|.*nghia cua|dinh nghia|danh van|mean cua|phat am|phien am(?: cua)?|qua khu cua"
    r"|phan biet|khi nao dung|so nhieu cua|hieu(?= tu )|nguoi (?:anh|my) goi"
    r"|tieng anh (?:cua|noi|goi)"
    r"|(?:dat cau|cho vi du|vi du) (?:voi|cua)|(?:tu )?(?:dong|trai) nghia (?:voi|cua)"
    r"|define|explain|look up|how (?:do (?:you|i)|to) (?:say|spell|pronounce|use)"
    r"|use(?= .+ in a sentence)"
    r"|(?:what(?:'s| is) )?(?:the )?(?:(?:meaning|definition|pronunciation|opposite|past tense) of"
    r"|(?:english|vietnamese)(?: word)? for|synonyms? (?:for|of)|difference between"
    r"|(?:another )?word for)"
    r"|.*\bwhat(?: does)?(?= .+ mean)|.* the (?:word|phrase)|tieng anh(?= tu )"
    r"|what(?:'s| is| does)|noi(?= .+ bang tieng)"
    r"):? (?:the (?:word|phrase) )?|^(?:(?:\w+ oi|cho (?:\w+ )?hoi),? )+"
)
_MARKED_TERM = re.compile(rf"^(?:{_NOUN_MARKER}|.* (?:thay|gap) (?:chu|tu)) ")
# The words that introduce a quotation without quotation marks: "sếp nhắn noted".
_REPORTING_CLAUSE = re.compile(r"^.+ (?:nhan(?: tin)?|ghi|viet|noi|bao|hoi)(?: (?:la|chu|tu))? ")
_SUFFIX = re.compile(
    rf",? (?:{_LANGUAGE}|(?:co |la )?nghia (?:la|gi|j|sao)|la (?:(?:cai )?gi|j|sao"
    r"|viet tat|y gi|danh tu|dong tu)"
    r"|khac nhau|(?:doc|phat am|dich|dung) (?:la |nhu )?(?:sao|(?:the )?nao|gi)|the nao"
    r"|tren (?:bien|hop)|nguoi ta (?:ghi|viet)|co may nghia"
    r"|(?:giup|gium|dum) (?:minh|em|toi|tui)|(?:nhe|nha|please)\W*$"
    r"|means?|meaning|in a sentence|(?:to|for) me\W*$|(?:in|into|to) (?:english|vietnamese))(?!\w)"
)
# Words of a question that has no diacritics to tell them from the English term.
_QUESTION_WORDS = frozenset(
    ("tu", "chu", "nghia", "dich", "hoi", "biet", "oi", "di", "voi", "duoc", "khong", "vay", "thi")
)
_PUNCTUATION = re.compile(r"^\W+|\W+$")


@dataclass(frozen=True)
class LookupQuery:
    # One term, or the terms that the sentence compares.
    terms: tuple[str, ...]
    # The single term with its leading "từ", "chữ" or "câu", which may be part of it: "từ chối".
    marked_term: str
    is_to_english: bool
    has_diacritics: bool
    # The sentence asks for a pronunciation, a synonym, an antonym or a verb form.
    asks_for_detail: bool


def parse_lookup(text: str) -> LookupQuery:
    sentence = " ".join(normalize_text(text).lower().split()).replace("’s ", "'s ")
    folded_sentence = fold_text(sentence)
    is_to_english = bool(_TO_ENGLISH.search(folded_sentence))
    terms = [double or single for double, single in _QUOTED_TERM.findall(sentence)]
    marked_term = ""
    if not terms:
        marked_term = _remove_prefix(_PREFIX, sentence.rpartition(": ")[2])
        if suffix := _SUFFIX.search(fold_text(marked_term)):
            marked_term = marked_term[: suffix.start()]
        terms = [_remove_prefix(_MARKED_TERM, marked_term)]
        reported_term = _remove_prefix(_REPORTING_CLAUSE, terms[0])
        if suffix and not is_to_english and reported_term.isascii():
            terms = [reported_term]
        if _COMPARISON.search(folded_sentence):
            terms = _CONJUNCTION.split(terms[0])
        if not is_to_english:
            terms = [_extract_english_words(term) for term in terms]
    trimmed_terms = (_PUNCTUATION.sub("", term) for term in terms)
    return LookupQuery(
        terms=tuple(term for term in trimmed_terms if term),
        marked_term=_PUNCTUATION.sub("", marked_term),
        is_to_english=is_to_english,
        has_diacritics=sentence != folded_sentence,
        asks_for_detail=bool(_DICTIONARY_DETAIL.search(folded_sentence)),
    )


def _extract_english_words(term: str) -> str:
    """Return the "take off" of "cho mình biết từ take off đi", or term if it has no English."""
    groups = groupby(term.split(), lambda word: word.isascii() and word not in _QUESTION_WORDS)
    runs = [" ".join(words) for is_candidate, words in groups if is_candidate]
    english_runs = [run for run in runs if not all(map(is_syllable, re.findall("[a-z]+", run)))]
    return english_runs[-1] if english_runs else term


def _remove_prefix(pattern: re.Pattern[str], text: str) -> str:
    # Folding keeps the length of NFC Vietnamese, so an index in one is an index in the other.
    match = pattern.match(fold_text(text))
    return text[match.end() :] if match else text
