"""External data sources. docs/data-sources.md describes the environment variables."""

import environ

_env = environ.Env()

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

PNJ_URL = _env.str(
    "PNJ_URL", default="https://edge-api.pnj.io/ecom-frontend/v1/get-gold-price?zone=00"
)
VANG_TODAY_URL = _env.str("VANG_TODAY_URL", default="https://www.vang.today/api/prices")
VIETCOMBANK_XML_URL = _env.str(
    "VIETCOMBANK_XML_URL",
    default="https://portal.vietcombank.com.vn/Usercontrols/TVPortal.TyGia/pXML.aspx",
)
VIETCOMBANK_JSON_URL = _env.str(
    "VIETCOMBANK_JSON_URL", default="https://www.vietcombank.com.vn/api/exchangerates"
)
MET_NORWAY_URL = _env.str(
    "MET_NORWAY_URL", default="https://api.met.no/weatherapi/locationforecast/2.0/compact"
)

# Each feed is [publisher, topic, URL]; the topics are those of info.digest.articles.NewsTopic.
NEWS_FEEDS = _env.json(
    "NEWS_FEEDS",
    default=[
        ["VnExpress", "society", "https://vnexpress.net/rss/thoi-su.rss"],
        ["VnExpress", "world", "https://vnexpress.net/rss/the-gioi.rss"],
        ["VnExpress", "business", "https://vnexpress.net/rss/kinh-doanh.rss"],
        ["VnExpress", "health", "https://vnexpress.net/rss/suc-khoe.rss"],
        ["VnExpress", "education", "https://vnexpress.net/rss/giao-duc.rss"],
        ["VnExpress", "sports", "https://vnexpress.net/rss/the-thao.rss"],
        ["Tuổi Trẻ", "society", "https://tuoitre.vn/rss/thoi-su.rss"],
        ["Tuổi Trẻ", "business", "https://tuoitre.vn/rss/kinh-doanh.rss"],
        ["Tuổi Trẻ", "health", "https://tuoitre.vn/rss/suc-khoe.rss"],
        ["Thanh Niên", "society", "https://thanhnien.vn/rss/thoi-su.rss"],
        ["Thanh Niên", "business", "https://thanhnien.vn/rss/kinh-te.rss"],
    ],
)
