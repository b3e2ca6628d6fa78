import json
import time
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import timedelta
from typing import Any
from urllib.parse import urlsplit

import requests
import urllib3
from django.conf import settings

from sources.errors import SourceError, reject_unexpected_shape

DEFAULT_TIMEOUT_SECONDS = 3.0
MAX_BODY_BYTES = 4 * 1024 * 1024
CHUNK_BYTES = 64 * 1024
MAX_RETRY_AFTER_SECONDS = 60 * 60


@dataclass(frozen=True)
class SourceResponse:
    host: str
    status_code: int
    headers: Mapping[str, str]
    body: bytes

    def parse_json(self) -> Any:
        with reject_unexpected_shape(self.host):
            return json.loads(self.body)


def fetch_url(
    url: str,
    *,
    parameters: Mapping[str, str | int] | None = None,
    headers: Mapping[str, str] | None = None,
    timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS,
) -> SourceResponse:
    """Send a GET. Raise SourceError for a timeout, a status >= 400 or an oversized body."""
    host = urlsplit(url).netloc
    deadline = time.monotonic() + timeout_seconds
    try:
        with requests.get(
            url,
            params=parameters,
            headers={"User-Agent": f"XomNho/1.0 ({settings.OPERATOR_EMAIL})", **(headers or {})},
            # requests applies the connect and the read timeout one after the other.
            timeout=(timeout_seconds / 2, timeout_seconds),
            stream=True,
        ) as response:
            if not response.ok:
                raise SourceError(
                    f"host={host} returned status={response.status_code}",
                    retry_after=_parse_retry_after(response.headers.get("Retry-After", "")),
                )
            body = _read_body(response, host, deadline)
    except (requests.RequestException, urllib3.exceptions.HTTPError) as error:
        # The text of the original error contains the URL, and with it the user's query.
        raise SourceError(f"host={host} failed with {type(error).__name__}") from None
    return SourceResponse(host, response.status_code, response.headers, body)


def _read_body(response: requests.Response, host: str, deadline: float) -> bytes:
    body = bytearray()
    # read1 returns after each packet, so a body that arrives slowly cannot outlast the deadline.
    while chunk := response.raw.read1(CHUNK_BYTES, decode_content=True):
        body += chunk
        if len(body) > MAX_BODY_BYTES:
            raise SourceError(f"host={host} returned more than {MAX_BODY_BYTES} bytes")
        if time.monotonic() > deadline:
            raise SourceError(f"host={host} did not finish its body before the timeout")
    return bytes(body)


def _parse_retry_after(header: str) -> timedelta | None:
    if not header.isdecimal():
        return None
    return timedelta(seconds=min(int(header), MAX_RETRY_AFTER_SECONDS))
