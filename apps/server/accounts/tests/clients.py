from rest_framework.test import APIClient

from accounts.sessions import create_session, issue_tokens


class SignedInClient(APIClient):
    """Issues a real access token for each request, so that tests can move the clock."""

    def __init__(self, user, **kwargs):
        super().__init__(**kwargs)
        self.user_session = create_session(user=user)

    def request(self, **kwargs):
        access_token = issue_tokens(session=self.user_session).access_token
        return super().request(**{"HTTP_AUTHORIZATION": f"Bearer {access_token}", **kwargs})
