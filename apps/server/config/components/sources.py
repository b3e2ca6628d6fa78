"""External data sources. docs/data-sources.md describes the environment variables."""

# The functions of a kind are tried in order; see sources.registry.call_sources.
DATA_SOURCES = {
    "gold": ["info.market.gold.fetch_pnj_prices", "info.market.gold.fetch_vang_today_prices"],
    "fx": [
        "info.market.rates.fetch_vietcombank_xml_rates",
        "info.market.rates.fetch_vietcombank_json_rates",
    ],
    "weather": ["info.weather.met_norway.fetch_forecast"],
    "news": ["info.digest.feeds.fetch_articles"],
    "films": ["leisure.clients.films.search_films"],
    "books": ["leisure.clients.books.search_books"],
}
