import socket
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller

EMAIL = "lan@example.com"


class RecordingSmtpHandler:
    def __init__(self):
        self.messages = []
        self.reply = "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return self.reply


@pytest.fixture
def smtp_handler(settings):
    with socket.create_server(("127.0.0.1", 0)) as port_probe:
        port = port_probe.getsockname()[1]
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST, settings.EMAIL_PORT = "127.0.0.1", port
    settings.EMAIL_USE_TLS = settings.EMAIL_USE_SSL = False
    settings.EMAIL_HOST_USER = ""
    controller = Controller(RecordingSmtpHandler(), hostname="127.0.0.1", port=port)
    controller.start()
    yield controller.handler
    controller.stop()


def test_code_delivered_by_smtp_signs_in(anonymous_client, smtp_handler):
    anonymous_client.post("/auth/code", {"email": EMAIL})
    [message] = smtp_handler.messages

    response = anonymous_client.post(
        "/auth/verify", {"email": EMAIL, "code": message["Subject"][:6]}
    )

    assert message["To"] == EMAIL
    assert response.status_code == 200


@pytest.mark.parametrize("body_type", ["plain", "html"])
@pytest.mark.parametrize(("locale", "expected_text"), [("vi", "10 phút"), ("en", "10 minutes")])
def test_mail_body_has_code_and_validity_in_requested_locale(
    anonymous_client, smtp_handler, body_type, locale, expected_text
):
    anonymous_client.post("/auth/code", {"email": EMAIL}, headers={"Accept-Language": locale})

    [message] = smtp_handler.messages
    body = message.get_body([body_type]).get_content()
    assert message["Subject"][:6] in body
    assert expected_text in body


def test_smtp_refusal_returns_503_and_allows_immediate_retry(anonymous_client, smtp_handler):
    smtp_handler.reply = "451 Try again later"
    response = anonymous_client.post("/auth/code", {"email": EMAIL})
    smtp_handler.reply = "250 OK"

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")
    assert anonymous_client.post("/auth/code", {"email": EMAIL}).status_code == 204


def test_failed_resend_leaves_previous_code_valid(anonymous_client, smtp_handler, time_machine):
    time_machine.move_to("2027-01-28T00:00:00Z")
    anonymous_client.post("/auth/code", {"email": EMAIL})
    code = smtp_handler.messages[0]["Subject"][:6]
    smtp_handler.reply = "451 Try again later"
    time_machine.shift(61)

    assert anonymous_client.post("/auth/code", {"email": EMAIL}).status_code == 503
    assert anonymous_client.post("/auth/verify", {"email": EMAIL, "code": code}).status_code == 200
