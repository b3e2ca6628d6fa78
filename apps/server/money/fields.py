"""The input rules that the money resources share."""

from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from routing.amounts import MAX_AMOUNT

MAX_NAME_LENGTH = 80


class AmountField(serializers.IntegerField):
    """A whole number of đồng."""

    def __init__(self, *, min_value: int = 1, **kwargs: Any) -> None:
        super().__init__(min_value=min_value, max_value=MAX_AMOUNT, **kwargs)

    def to_internal_value(self, data: Any) -> int:
        # IntegerField strips a zero fraction, so it would read the grouped "95.000" as 95.
        if isinstance(data, str) and "." in data:
            self.fail("invalid")
        return super().to_internal_value(data)


@extend_schema_field({"type": "string", "pattern": r"^\d{4}-\d{2}$"})
class MonthField(serializers.DateField):
    """Converts between "YYYY-MM" and the first day of that month."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(format="%Y-%m", input_formats=["%Y-%m"], **kwargs)
