import gzip
from datetime import timedelta

import pytest
import requests
import responses

from sources.errors import SourceError
from sources.http import MAX_BODY_BYTES, fetch_url

URL = "https://source.test/search"


@responses.activate
def test_request_names_the_app_and_its_operator():
    responses.get(URL)

    fetch_url(URL)

    assert responses.calls[0].request.headers["User-Agent"] == "XomNho/1.0 (hello@example.test)"


@responses.activate
def test_gzip_body_is_decoded():
    responses.get(URL, body=gzip.compress(b'{"a": 1}'), headers={"Content-Encoding": "gzip"})

    assert fetch_url(URL).parse_json() == {"a": 1}


@responses.activate
def test_oversized_body_is_refused():
    responses.get(URL, body=b"x" * (MAX_BODY_BYTES + 1))

    with pytest.raises(SourceError, match="more than 4194304 bytes"):
        fetch_url(URL)


@responses.activate
def test_body_that_arrives_after_the_timeout_is_refused():
    responses.get(URL, body=b"{}")

    with pytest.raises(SourceError, match="before the timeout"):
        fetch_url(URL, timeout_seconds=1e-9)


@responses.activate
def test_429_carries_its_retry_after():
    responses.get(URL, status=429, headers={"Retry-After": "120"})

    with pytest.raises(SourceError) as error:
        fetch_url(URL)

    assert error.value.retry_after == timedelta(minutes=2)


@responses.activate
def test_error_message_omits_the_query():
    responses.get(URL, body=requests.ConnectionError(f"{URL}?q=private"))

    with pytest.raises(SourceError) as error:
        fetch_url(URL, parameters={"q": "private"})

    assert str(error.value) == "host=source.test failed with ConnectionError"
