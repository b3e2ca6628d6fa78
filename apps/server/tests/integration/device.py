"""A signed-in client that retries writes as the app's outbox does."""

from contextlib import contextmanager
from datetime import UTC, datetime
from uuid import uuid4

import requests
from websockets.sync.client import connect

from money.tests.factories import build_transaction_payload
from tests.integration.services import HOST, TIMEOUT_SECONDS, wait_until

NETWORK_FAILURE = "network failure"


class Device:
    def __init__(self, deployment, *, email=None, server_index=0):
        self.address = f"{HOST}:{deployment.api_ports[server_index]}"
        self.email = email or f"{uuid4()}@example.test"
        # The header that a TLS proxy adds.
        self.headers = {"X-Forwarded-Proto": "https"}
        self.retried_failures = []
        self.completed_round_count = 0

        self.send_write("/auth/code", {"email": self.email})
        self.code = deployment.mailbox.codes_by_email[self.email]
        sign_in = self.send_write("/auth/verify", {"email": self.email, "code": self.code}).json()
        self.user_id = sign_in["user"]["id"]
        self.access_token = sign_in["accessToken"]
        self.refresh_token = sign_in["refreshToken"]
        self.headers["Authorization"] = f"Bearer {self.access_token}"
        self.send_write("/me/assistants", {"assistantKeys": ["money"]}, method="PUT")

    def send_request(self, method, path, **options):
        url = f"http://{self.address}{path}"
        return requests.request(
            method, url, headers=self.headers, timeout=TIMEOUT_SECONDS, **options
        )

    def send_write(self, path, body, method="POST"):
        """Retry until the write is acknowledged. Stricter than the app, it fails at one 500."""
        response = None

        def is_final_response():
            nonlocal response
            try:
                response = self.send_request(method, path, json=body)
            except requests.RequestException:
                self.retried_failures.append(NETWORK_FAILURE)
                return False
            if response.status_code == 503:
                self.retried_failures.append(response.json()["code"])
            return response.status_code != 503

        wait_until(is_final_response)
        response.raise_for_status()
        return response

    def send_message(self, text):
        body = {"id": str(uuid4()), "text": text, "sentAt": datetime.now(UTC).isoformat()}
        return self.send_write("/messages", body).json()

    def save_two_expenses(self):
        """Save one through chat and its confirm card, and one directly."""
        record_id = self.send_message("phở 45k")["replies"][0]["pendingRecords"][0]["id"]
        self.send_write("/pending-records/save", {"records": [{"id": record_id}]})
        self.send_write("/transactions", build_transaction_payload(amount=30_000))
        self.completed_round_count += 1

    @contextmanager
    def open_live_socket(self):
        with connect(f"ws://{self.address}/live", open_timeout=TIMEOUT_SECONDS) as live_socket:
            live_socket.send(self.access_token)
            assert live_socket.recv(TIMEOUT_SECONDS) == "ready"
            yield live_socket
