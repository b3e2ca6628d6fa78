import pytest


@pytest.mark.parametrize(
    ("url", "expected_heading"),
    [
        ("/terms", "Điều khoản sử dụng"),
        ("/terms?locale=en", "Terms of Use"),
        ("/privacy?locale=vi", "Chính sách quyền riêng tư"),
        ("/privacy?locale=en", "Privacy Policy"),
        ("/privacy?locale=fr", "Chính sách quyền riêng tư"),
    ],
)
def test_page_is_public_html_in_requested_locale(client, url, expected_heading):
    response = client.get(url, headers={"Accept": "text/html"})

    assert response["Content-Type"] == "text/html; charset=utf-8"
    assert f"<h1>{expected_heading}</h1>" in response.text


def test_page_without_locale_follows_accept_language(client):
    response = client.get("/terms", headers={"Accept-Language": "en-GB"})

    assert "<h1>Terms of Use</h1>" in response.text


def test_page_names_the_configured_operator(client, settings):
    settings.OPERATOR_NAME = "Lan & Minh"
    settings.OPERATOR_EMAIL = "privacy@example.com"

    response = client.get("/privacy")

    assert "Lan &amp; Minh" in response.text
    assert 'href="mailto:privacy@example.com"' in response.text


@pytest.mark.parametrize("path", ["/terms", "/privacy"])
@pytest.mark.parametrize("locale", ["vi", "en"])
def test_page_text_links_to_account_deletion(client, path, locale):
    page_text = client.get(path, {"locale": locale}).text.partition("<footer>")[0]

    assert f'href="delete-account?locale={locale}"' in page_text
