"""Extracts the search query from a chat message about a film or a book."""

import re

from leisure.phrases import GENRE_PHRASES, PHRASES, contains_phrase, get_genre_name, match_phrase
from routing.text import fold_text, normalize_text

MAX_QUERY_LENGTH = 100
_MAX_WORD_COUNT = 40
_QUOTATION = re.compile(r"[\"“«](.+?)[\"”»]")


def extract_query(text: str, locale: str) -> str:
    """Return a title, an author or a genre's name; "" when text asks for any suggestion."""
    text = normalize_text(text)
    if quotation := _QUOTATION.search(text):
        return quotation[1][:MAX_QUERY_LENGTH]
    title = _extract_title(re.findall(r"[^\W_]+", text)[:_MAX_WORD_COUNT])
    genres = [name for name, phrases in GENRE_PHRASES.items() if contains_phrase(text, phrases)]
    # A capital distinguishes "phim Chiến tranh giữa các vì sao" from "phim chiến tranh".
    is_named_title = title[:1].isupper()
    is_description = bool(genres) or contains_phrase(title, PHRASES["interrogatives"])
    if contains_phrase(text, PHRASES["suggestions"]) or (is_description and not is_named_title):
        return get_genre_name(genres[0], locale) if genres else ""
    return title[:MAX_QUERY_LENGTH]


def _extract_title(words: list[str]) -> str:
    folded_words = [fold_text(word) for word in words]
    end = len(words)
    if noun := _find_phrase_run(folded_words, PHRASES["nouns"]):
        if title := words[noun.stop : _find_title_end(folded_words, noun.stop)]:
            return " ".join(title)
        # The title can precede the noun: "search for Harry Potter books".
        if not contains_phrase(" ".join(words), [*PHRASES["openings"], *PHRASES["questions"]]):
            return ""
        end = noun.start
    opening = _find_phrase_run(folded_words[:end], PHRASES["openings"])
    start = opening.stop if opening else 0
    return " ".join(words[start : _find_title_end(folded_words[:end], start)])


def _find_phrase_run(words: list[str], phrases: list[str]) -> range | None:
    """Return the indexes of the first of phrases, with the phrases and connectors after it."""
    for start in range(len(words)):
        if match_phrase(words[start:], phrases):
            stop = start
            while word_count := match_phrase(words[stop:], [*phrases, *PHRASES["connectors"]]):
                stop += word_count
            return range(start, stop)
    return None


def _find_title_end(words: list[str], start: int) -> int:
    question_indexes = (
        index
        for index in range(start, len(words))
        if match_phrase(words[index:], PHRASES["questions"])
    )
    end = next(question_indexes, len(words))
    for index in range(start + 1, end):
        if match_phrase(words[index:end], PHRASES["endings"]) == end - index:
            return index
    return end
