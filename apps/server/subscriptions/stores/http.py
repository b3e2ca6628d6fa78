from typing import Any

import requests

from subscriptions.errors import StoreUnavailableError

# Connect and read timeouts. Two consecutive requests must fit in the app's 15 s timeout.
REQUEST_TIMEOUT_SECONDS = (2, 5)


def send_request(method: str, url: str, *, access_token: str = "") -> requests.Response:
    headers = {"Authorization": f"Bearer {access_token}"} if access_token else {}
    try:
        return requests.request(method, url, headers=headers, timeout=REQUEST_TIMEOUT_SECONDS)
    except requests.RequestException as error:
        # The exception's message contains the URL, and with it a purchase token.
        raise StoreUnavailableError(f"request raised {type(error).__name__}") from None


def check_success(response: requests.Response) -> None:
    if not response.ok:
        raise StoreUnavailableError(f"response has status_code={response.status_code}")


def read_json_object(response: requests.Response) -> dict[str, Any]:
    check_success(response)
    try:
        body = response.json()
    except ValueError:
        body = None
    if not isinstance(body, dict):
        raise StoreUnavailableError("response body is not a JSON object")
    return body
