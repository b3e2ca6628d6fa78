from money.splits.models import Split
from money.splits.shares import check_member_index


def set_member_paid(*, split: Split, member_index: int, paid: bool) -> None:
    """Change one member of split, which the caller has locked."""
    check_member_index(split.members, member_index, field_name="member_index")
    split.members[member_index]["paid"] = paid or member_index == split.payer_index
    split.save(update_fields=["members"])
