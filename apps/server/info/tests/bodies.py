"""Response bodies with the structure of each source and invented values."""

from datetime import UTC, datetime, timedelta

import requests

COMMON_FAILURES = {
    "timeout": {"body": requests.ReadTimeout()},
    "429": {"status": 429},
    "503": {"status": 503},
    "empty_body": {"body": ""},
    "html_page": {"body": "<!doctype html><html><body>Just a moment<br></body></html>"},
    "changed_shape": {"json": {"items": [{"price": 1}]}},
    "json_array": {"json": []},
}


def build_pnj_body(buy=15850, sell=16050):
    return {
        "data": [
            {"masp": "SJC", "tensp": "Vàng miếng", "giaban": sell, "giamua": buy},
            {"masp": "RAW_9999", "tensp": "Vàng nguyên liệu", "giaban": "", "giamua": 14000},
        ],
        "updateDate": "02/01/2027 08:30:00",
    }


VANG_TODAY_BODY = {
    "success": True,
    "timestamp": 1801099800,
    "prices": {
        "XAUUSD": {"buy": 4100.5, "sell": 0, "currency": "USD"},
        "SJL1L10": {"buy": 158_000_000, "sell": 160_000_000, "currency": "VND"},
    },
}


def build_vietcombank_xml(transfer="26,150.00", sell="26,450.00"):
    return f"""<!--For reference only.-->
<ExrateList>
  <DateTime>1/2/2027 1:05:00 PM</DateTime>
  <Exrate CurrencyCode="DKK" CurrencyName="KRONE  " Buy="-" Transfer="4,010.25" Sell="4,160.50" />
  <Exrate CurrencyCode="RUB" CurrencyName="RUBLE  " Buy="-" Transfer="-" Sell="350.00" />
  <Exrate CurrencyCode="USD" CurrencyName="DOLLAR " Buy="-" Transfer="{transfer}" Sell="{sell}" />
</ExrateList>"""


VIETCOMBANK_JSON_BODY = {
    "UpdatedDate": "2027-01-27T23:00:00+07:00",
    "Data": [
        {"currencyCode": "USD", "cash": "26100.00", "transfer": "26130.00", "sell": "26430.00"},
        {"currencyCode": "KWD", "cash": "0.00", "transfer": "0.00", "sell": "0.00"},
    ],
}


def build_met_body(temperature=20.0, symbol_code="partlycloudy_day"):
    """Hourly from 09:00 on 28 January in Vietnam, then 6-hourly; 1 °C warmer each day."""
    start = datetime(2027, 1, 28, 2, tzinfo=UTC)
    hour_offsets = [*range(52), *range(52, 130, 6)]
    timeseries = [
        {
            "time": (start + timedelta(hours=offset)).strftime("%Y-%m-%dT%H:%M:%SZ"),
            "data": {
                "instant": {
                    "details": {
                        "air_temperature": temperature + offset // 24,
                        "relative_humidity": 62.5,
                    }
                },
                "next_1_hours": _build_period(symbol_code, 0.1),
                "next_6_hours": _build_period("rain", 2.0),
            },
        }
        for offset in hour_offsets
    ]
    return {"properties": {"timeseries": timeseries}}


def _build_period(symbol_code, millimetres):
    return {
        "summary": {"symbol_code": symbol_code},
        "details": {"precipitation_amount": millimetres},
    }


def build_feed(*items):
    return f'<rss version="2.0"><channel>{"".join(items)}</channel></rss>'.encode()


def build_feed_item(
    title="Chợ hoa mở sớm",
    link="https://news.test/cho-hoa",
    date="Wed, 27 Jan 2027 15:00:00 +0700",
    description="",
):
    return (
        f"<item><title><![CDATA[{title}]]></title><link>{link}</link><pubDate>{date}</pubDate>"
        f"<description><![CDATA[{description}]]></description></item>"
    )
