from typing import Any

from rest_framework import serializers

from messaging.drafts import AttachmentSerializer
from vocabulary.dictionary import Entry
from vocabulary.inflections import find_form
from vocabulary.models import PartOfSpeech, VocabularyLevel, VocabularyWord, WordStatus


class VocabularyEntrySerializer(serializers.Serializer[Any]):
    word = serializers.CharField()
    part_of_speech = serializers.ChoiceField(PartOfSpeech.choices)
    meaning = serializers.CharField()
    example = serializers.CharField()
    example_form = serializers.SerializerMethodField(help_text="The word as `example` spells it.")
    translation = serializers.CharField()

    def get_example_form(self, entry: Entry | VocabularyWord) -> str:
        return find_form(entry.word, entry.part_of_speech, entry.example)


class VocabularyWordSerializer(VocabularyEntrySerializer):
    id = serializers.UUIDField()
    status = serializers.ChoiceField(WordStatus.choices)
    due_on = serializers.DateField()
    answered_at = serializers.DateTimeField(allow_null=True)


class VocabularySettingsSerializer(serializers.Serializer[Any]):
    level = serializers.ChoiceField(VocabularyLevel.choices)


class VocabularySummarySerializer(VocabularySettingsSerializer):
    remaining_count = serializers.IntegerField()
    due_count = serializers.IntegerField()
    known_count = serializers.IntegerField()
    streak_days = serializers.IntegerField()
    is_level_finished = serializers.BooleanField()


class VocabularyLessonSerializer(serializers.Serializer[Any]):
    summary = VocabularySummarySerializer()
    words = VocabularyWordSerializer(many=True)
    reviews = VocabularyWordSerializer(many=True)


class VocabularyAnswerSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    word_id = serializers.UUIDField()
    is_known = serializers.BooleanField()
    answered_at = serializers.DateTimeField()


class VocabularyAttachmentSerializer(AttachmentSerializer):
    attachment_type = "vocabulary"

    entries = VocabularyEntrySerializer(many=True)
    is_lesson = serializers.BooleanField()
