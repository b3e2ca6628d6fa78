"""Sample sources replace the live ones, unless USE_LIVE_SOURCES is true."""

import environ

SAMPLE_DATA_SOURCES = {
    "gold": ["dev.sources.market.fetch_gold_prices"],
    "fx": ["dev.sources.market.fetch_exchange_rates"],
    "weather": ["dev.sources.weather.fetch_forecast"],
    "news": ["dev.sources.news.fetch_articles"],
    "films": ["dev.sources.leisure.search_films"],
    "books": ["dev.sources.leisure.search_books"],
}

if not environ.Env().bool("USE_LIVE_SOURCES", default=False):
    DATA_SOURCES = SAMPLE_DATA_SOURCES
