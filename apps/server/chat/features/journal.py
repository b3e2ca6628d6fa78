from chat.feature import ChatFeature, SkillRequest
from journal.services import append_to_journal
from messaging.drafts import ReplyDraft
from routing.kinds.journal import extract_journal_note
from routing.skills import Skill


def handle_journal_append(request: SkillRequest) -> list[ReplyDraft]:
    today = request.local_time.date()
    note = extract_journal_note(request.text, today)
    if note is None:
        return [ReplyDraft("journal.missing_text")]
    append_to_journal(user=request.user, date=note.day, text=note.text)
    if note.day == today:
        return [ReplyDraft("journal.appended")]
    return [ReplyDraft("journal.appended_on_date", {"date": f"{note.day:%d/%m/%Y}"})]


FEATURE = ChatFeature(skill_handlers={Skill.JOURNAL_APPEND: handle_journal_append})
