from datetime import timedelta

from celery import shared_task

from core.jobs import periodic_task
from photos.selectors import list_expired_reservations
from photos.services import fail_photos


@shared_task(soft_time_limit=60, time_limit=90)
def run_photo_analysis(photo_id: str) -> None:
    # Web workers import this module, and must not load OpenCV and ONNX Runtime.
    from photos.analysis import analyze_photo

    analyze_photo(photo_id=photo_id)


@periodic_task(timedelta(hours=1))
def fail_expired_reservations() -> None:
    fail_photos(photos=list_expired_reservations())
