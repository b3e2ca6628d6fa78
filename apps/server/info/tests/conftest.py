import pytest
import responses

from config.components import sources


@pytest.fixture(autouse=True)
def upstream(settings, time_machine):
    """Select the real clients and answer their requests. An unregistered URL fails."""
    settings.DATA_SOURCES = sources.DATA_SOURCES
    time_machine.move_to("2027-01-28T02:10:00Z", tick=False)
    with responses.RequestsMock(assert_all_requests_are_fired=False) as mock:
        yield mock
