"""Rewrites a calculation in words as an expression, which the device evaluates."""

import re
from decimal import Decimal

from routing.numerals import parse_numeral
from routing.sentence import Sentence
from routing.text import fold_text, normalize_text
from routing.tokens import TokenKind

MAX_EXPRESSION_LENGTH = 500

# In order of precedence. "@" is "of", "|" is a fraction bar, "&" joins the operands of a leading
# verb, "<" joins them in reverse order, and "#" asks for a percentage.
_PHRASES_BY_SYMBOL = {
    "#": "bao nhiêu phần trăm, mấy phần trăm, bao nhiêu %, what percent, what percentage",
    "%": "phần trăm, percent",
    "√": "căn bậc hai, căn bậc 2, căn của, square root, sqrt",
    "^ 2": "bình phương, squared",
    "^ 3": "lập phương, cubed",
    "^": "mũ, lũy thừa, luỹ thừa, to the power of",
    "+": "cộng, thêm, tăng, tổng, plus, add, sum",
    "-": "trừ, bớt, giảm, hiệu, âm, minus, subtract, negative, \u2212, \u2013",
    "*": "nhân, lần, tích, times, multiplied, multiply, product, x, \u00d7",
    "/": "chia, divided, divide, over, ÷, :",
    "| 4": "phần tư",
    "|": "phần",
    "@": "của, of",
    "&": "với, và, cho, and, by, to",
    "<": "khỏi, from",
}
_PHRASE_PATTERNS = {
    symbol: re.compile(
        "|".join(
            rf"(?<![^\W\d]){spelling}(?![^\W\d])" if spelling[0].isalpha() else spelling
            for phrase in phrases.split(", ")
            for spelling in (phrase, fold_text(phrase))
        )
    )
    for symbol, phrases in _PHRASES_BY_SYMBOL.items()
}
_SYMBOLS = frozenset("#%√^+-*/|@&<()")
# Ignoring one of these words would give the answer to a different question.
_UNSUPPORTED_WORDS = re.compile(
    r"\b(?:du|phuong trinh|trung binh|giai thua|bac|nua|gap|lai suat|log|ln|sin|cos|tan|mod"
    r"|remainder|average|mean|factorial|root|half|solve|off)\b|\d ?m\b|\d!|[²³]"
)
_FINAL_QUESTION_WORD = re.compile(r"\b(may|mấy|nhieu|nhiêu|duoc|được) (khong|không)\W*$")
_REWRITES = [
    (re.compile(pattern), replacement)
    for pattern, replacement in (
        (r"^(?:[&@/] (?=[-+*/√&@]))*(?:[&@] )*", ""),
        (r"(?: [&@/])+$", ""),
        (r"([-+*/√]) [@&]", r"\1"),
        (r"([\d.]+) (?:\||/(?= [\d.]+ @)) ([\d.]+)", r"( \1 / \2 )"),
        (r"^(\^ [23]) @ ([\d.]+)", r"\2 \1"),
        (r"^([\d.]+) # @ ([\d.]+)$", r"\1 / \2 * 100"),
        (r"^([-+*/]) ([\d.]+) & ([\d.]+)$", r"\2 \1 \3"),
        (r"^- ([\d.]+) < ([\d.]+)$", r"\2 - \1"),
        (r"([%)]) @", r"\1 *"),
        (r"^[+/] ", ""),
    )
]
_OPERAND = r"(?:[-√(] )*[\d.]+(?: [%)])*"
_EXPRESSION = re.compile(rf"{_OPERAND}(?: [-+*/^] {_OPERAND})*")


def is_date_or_time(text: str) -> bool:
    tokens = Sentence(text).tokens
    return len(tokens) == 1 and tokens[0].kind in (TokenKind.DATE, TokenKind.TIME)


def extract_expression(text: str) -> str | None:
    """Return "120 / 4" for "một trăm hai mươi chia bốn", or None if text has no calculation."""
    if len(text) > MAX_EXPRESSION_LENGTH:
        return None
    text = _FINAL_QUESTION_WORD.sub(r"\1", normalize_text(text).lower())
    for symbol, pattern in _PHRASE_PATTERNS.items():
        text = pattern.sub(f" {symbol} ", text)
    if _UNSUPPORTED_WORDS.search(fold_text(text)):
        return None
    # With spaces around it, the slash of "8/2" is not read as part of a date.
    expression = " ".join(_list_terms(Sentence(re.sub("[-/]", r" \g<0> ", text))))
    for pattern, replacement in _REWRITES:
        expression = pattern.sub(replacement, expression)
    is_valid = (
        len(expression) <= MAX_EXPRESSION_LENGTH
        and " " in expression
        and expression.count("(") == expression.count(")")
        and _EXPRESSION.fullmatch(expression)
    )
    return expression if is_valid else None


def _list_terms(sentence: Sentence) -> list[str]:
    """Return the numbers and symbols of sentence, without its other words."""
    terms = []
    index = 0
    while index < len(sentence.tokens):
        token = sentence[index]
        numeral = parse_numeral(sentence, index)
        if numeral is not None:
            terms.append(f"{Decimal(numeral.value.numerator) / numeral.value.denominator:f}")
        elif token.text in _SYMBOLS:
            terms.append(token.text)
        elif token.kind not in (TokenKind.WORD, TokenKind.SYMBOL):
            return []
        index = numeral.end if numeral else index + 1
    return terms
