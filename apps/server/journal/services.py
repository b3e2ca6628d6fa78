from datetime import date
from uuid import UUID, uuid4

from django.db import transaction

from accounts.models import User
from accounts.services import lock_user
from core.errors import NotFoundError
from journal.errors import JournalEntryTooLongError
from journal.models import MAX_TEXT_LENGTH, JournalEntry
from journal.selectors import list_journal_entries


@transaction.atomic(savepoint=False)
def append_to_journal(
    *, user: User, date: date, text: str, mood: str | None = None, append_id: UUID | None = None
) -> None:
    """Add text as a new line of the entry of date. The first append gives the entry its id."""
    append_id = append_id or uuid4()
    # The entry may not exist yet, so the user row serializes concurrent writes.
    lock_user(user=user)
    entry = list_journal_entries(user=user).filter(date=date).first()
    if entry is None:
        entry = JournalEntry.objects.create(id=append_id, user=user, date=date)
    if text:
        _set_text(entry, f"{entry.text}\n{text}" if entry.text else text)
        entry.append_ids.append(append_id)
    entry.mood = mood or entry.mood
    entry.save()


@transaction.atomic
def edit_journal_entry(
    *, user: User, entry_id: UUID, base_version: int, text: str, mood: str | None = None
) -> JournalEntry:
    """Replace the text. If it has changed since base_version, both texts are kept."""
    lock_user(user=user)
    entry = list_journal_entries(user=user).filter(id=entry_id).first()
    if entry is None:
        raise NotFoundError
    _set_text(entry, text if base_version == entry.version else _merge_texts(text, entry.text))
    entry.mood = mood or entry.mood
    entry.save()
    return entry


def _merge_texts(edited_text: str, stored_text: str) -> str:
    """Return edited_text, followed by the lines of stored_text that it does not have."""
    edited_lines = edited_text.splitlines()
    known_lines = {"", *edited_lines}
    missing_lines = [line for line in stored_text.splitlines() if line not in known_lines]
    return "\n".join([*edited_lines, *missing_lines])


def _set_text(entry: JournalEntry, text: str) -> None:
    if len(text) > MAX_TEXT_LENGTH:
        raise JournalEntryTooLongError(limit=MAX_TEXT_LENGTH)
    if text != entry.text:
        entry.text = text
        entry.version += 1
