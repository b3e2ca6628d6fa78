from enum import StrEnum

CONFIDENCE_THRESHOLD = 0.6


class Skill(StrEnum):
    MONEY_RECORD = "money.record"
    MONEY_DEBT = "money.debt"
    MONEY_BUDGET = "money.budget"
    MONEY_SPLIT = "money.split"
    MONEY_QUERY = "money.query"
    ENGLISH_DAILY = "english.daily"
    ENGLISH_LOOKUP = "english.lookup"
    NUTRITION_RECORD = "nutrition.record"
    NUTRITION_QUERY = "nutrition.query"
    INFO_GOLD = "info.gold"
    INFO_FX = "info.fx"
    INFO_WEATHER = "info.weather"
    INFO_DIGEST = "info.digest"
    CARDS_DRAW = "cards.draw"
    LEISURE_FILM = "leisure.film"
    LEISURE_BOOK = "leisure.book"
    LEISURE_GAME = "leisure.game"
    REMINDER_CREATE = "reminder.create"
    CALENDAR_QUERY = "calendar.query"
    CALENDAR_ANNIVERSARY = "calendar.anniversary"
    JOURNAL_APPEND = "journal.append"
    ARITHMETIC = "arithmetic"
    SMALLTALK = "smalltalk"
    UNKNOWN = "unknown"
