from typing import Any

from rest_framework import serializers

from info.digest.articles import NewsTopic
from info.models import MarketKind
from info.weather.cities import DEFAULT_CITY_ID, load_cities
from info.weather.forecast import WeatherCondition


class FetchedValueSerializer(serializers.Serializer[Any]):
    fetched_at = serializers.DateTimeField()
    has_fetch_failed = serializers.BooleanField(
        help_text="True when the latest fetch failed and this is the last good value."
    )


class MarketQuerySerializer(serializers.Serializer[Any]):
    kind = serializers.ChoiceField(MarketKind.choices, required=False)


class MarketQuoteSerializer(serializers.Serializer[Any]):
    code = serializers.CharField(
        help_text="An ISO 4217 code, or bar, ring, jewellery24k or jewellery18k."
    )
    buy = serializers.FloatField(help_text="What the dealer pays per unit, in đồng.")
    sell = serializers.FloatField(help_text="What the dealer asks per unit, in đồng.")


class MarketBoardSerializer(FetchedValueSerializer):
    kind = serializers.ChoiceField(MarketKind.choices)
    unit = serializers.CharField(help_text="luong (37.5 g) or currency_unit.")
    source = serializers.CharField()  # type: ignore[assignment]
    published_at = serializers.DateTimeField(allow_null=True)
    quotes = MarketQuoteSerializer(many=True)


class MarketSerializer(serializers.Serializer[Any]):
    boards = MarketBoardSerializer(many=True, help_text="Omits a kind that has no value yet.")


class WeatherQuerySerializer(serializers.Serializer[Any]):
    city = serializers.CharField(default=DEFAULT_CITY_ID, help_text="An id of /weather/cities.")

    def validate_city(self, city_id: str) -> str:
        if city_id not in load_cities():
            raise serializers.ValidationError("city is not a known id", code="invalid_choice")
        return city_id


class WeatherCitySerializer(serializers.Serializer[Any]):
    id = serializers.CharField()
    name = serializers.CharField()
    province = serializers.CharField()
    aliases = serializers.ListField(child=serializers.CharField())


class WeatherHourSerializer(serializers.Serializer[Any]):
    time = serializers.DateTimeField()
    condition = serializers.ChoiceField(WeatherCondition.choices)
    is_night = serializers.BooleanField()
    temperature = serializers.FloatField(help_text="In °C.")
    humidity = serializers.FloatField(help_text="In percent.")


class WeatherDaySerializer(serializers.Serializer[Any]):
    date = serializers.DateField()
    condition = serializers.ChoiceField(WeatherCondition.choices)
    min_temperature = serializers.FloatField()
    max_temperature = serializers.FloatField()
    precipitation = serializers.FloatField(help_text="In millimetres.")


class WeatherSerializer(FetchedValueSerializer):
    city = WeatherCitySerializer()
    source = serializers.CharField()  # type: ignore[assignment]
    current = WeatherHourSerializer()
    hours = WeatherHourSerializer(many=True)
    days = WeatherDaySerializer(many=True, help_text="The first covers only its remaining hours.")


class DigestQuerySerializer(serializers.Serializer[Any]):
    topics = serializers.CharField(
        required=False, help_text="Comma-separated NewsTopic values. The default is all of them."
    )

    def validate_topics(self, text: str) -> list[str]:
        field = serializers.ChoiceField(NewsTopic.choices)
        return [field.run_validation(topic.strip() or None) for topic in text.split(",")]


class DigestItemSerializer(serializers.Serializer[Any]):
    headline = serializers.CharField()
    summary = serializers.CharField(help_text="Plain text; empty when the feed has none.")
    url = serializers.URLField()
    topic = serializers.ChoiceField(NewsTopic.choices)
    sources = serializers.ListField(child=serializers.CharField())


class DigestSerializer(FetchedValueSerializer):
    date = serializers.DateField(help_text="The edition's date; yesterday until 18:00 in Vietnam.")
    items = DigestItemSerializer(many=True)
