"""The work of the photo queue. Only its worker imports this module, and with it the models."""

from django.core.files.storage import default_storage
from django.db import transaction
from PIL import Image

from accounts.selectors import get_local_time
from accounts.services import lock_user
from chat.features.photos import PhotoAttachmentSerializer
from chat.services.messages import build_user_message
from live.publishing import publish_change
from messaging.models import Message
from messaging.services import build_reply, create_messages
from photos.errors import AnalysisError
from photos.models import PhotoKind, PhotoState, PhotoUpload
from photos.proposals import Proposal, propose_meal, propose_receipt
from photos.selectors import list_reservations
from photos.services import fail_photos


def analyze_photo(*, photo_id: str) -> None:
    """Add the photo and its card to the chat, or fail it. A repeated call does nothing."""
    reservation = list_reservations().filter(id=photo_id)
    photo = reservation.select_related("user").first()
    if photo is None:
        return
    propose = propose_receipt if photo.kind == PhotoKind.RECEIPT else propose_meal
    try:
        with default_storage.open(photo.storage_key) as file:
            image = Image.open(file).convert("RGB")
        message = _build_photo_message(photo, image)
        local_time = get_local_time(user=photo.user, instant=message.sent_at)
        _store_proposal(photo, message, propose(image, photo.user, local_time))
    except AnalysisError as error:
        fail_photos(photos=reservation, error_code=error.code)
    except Exception:
        # Release the quota now, not when the reservation expires. Celery logs the exception.
        fail_photos(photos=reservation)
        raise


def _build_photo_message(photo: PhotoUpload, image: Image.Image) -> Message:
    message = build_user_message(
        user=photo.user, message_id=photo.id, text="", sent_at=photo.sent_at, time_zone=None
    )
    message.attachment = PhotoAttachmentSerializer.build_attachment(
        photo_id=photo.id, width=image.width, height=image.height
    )
    return message


@transaction.atomic
def _store_proposal(photo: PhotoUpload, message: Message, proposal: Proposal) -> None:
    # Under the lock, no new upload can take the quota of a reservation that is about to expire.
    user = lock_user(user=photo.user)
    reservation = list_reservations().filter(id=photo.id)
    if not reservation.update(state=PhotoState.ANALYZED, parsed=proposal.parsed):
        return
    reply = build_reply(
        user=user,
        draft=proposal.draft,
        assistant_key=proposal.draft.assistant_key,
        skill=proposal.skill,
        reply_to=message,
    )
    create_messages(messages=[message, reply])
    publish_change(user_id=user.id, resource="messages")
