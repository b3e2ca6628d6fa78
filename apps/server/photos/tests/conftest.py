import pytest

from photos.tests.images import RECEIPT_TEXT, build_text_boxes


@pytest.fixture(autouse=True)
def run_analysis_inline(settings, monkeypatch):
    settings.PHOTO_RESULT_TIMEOUT_SECONDS = 0
    # A test's transaction never commits, so a task that waits for the commit would never run.
    monkeypatch.setattr("photos.views.enqueue_task", lambda task, *arguments: task.apply(arguments))


@pytest.fixture
def set_recognized_text(monkeypatch):
    """Replace OCR. Until it is called, every photo reads as RECEIPT_TEXT."""

    def set_text(text):
        monkeypatch.setattr("photos.proposals.recognize_text", lambda _: build_text_boxes(text))

    set_text(RECEIPT_TEXT)
    return set_text


@pytest.fixture
def queued_photo_ids(monkeypatch):
    """Stop the worker, and collect the photo ids that are sent to it."""
    photo_ids = []
    monkeypatch.setattr("photos.views.enqueue_task", lambda _, photo_id: photo_ids.append(photo_id))
    return photo_ids
