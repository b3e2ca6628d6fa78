import uuid

from django.db import models

from accounts.models import User


class VocabularyLevel(models.TextChoices):
    BEGINNER = "beginner"
    INTERMEDIATE = "intermediate"
    ADVANCED = "advanced"


class PartOfSpeech(models.TextChoices):
    NOUN = "noun"
    VERB = "verb"
    ADJECTIVE = "adjective"
    ADVERB = "adverb"
    CONJUNCTION = "conjunction"
    PREPOSITION = "preposition"


class WordStatus(models.TextChoices):
    NEW = "new"
    KNOWN = "known"
    REVIEW = "review"


class VocabularyProfile(models.Model):
    user = models.OneToOneField(User, on_delete=models.CASCADE, primary_key=True)
    level = models.CharField(max_length=12, choices=VocabularyLevel)

    def __str__(self) -> str:
        return f"vocabulary profile {self.pk}"


class VocabularyWord(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, on_delete=models.CASCADE, db_index=False)
    # A copy of a dictionary entry, so that editing the data files keeps the history.
    word = models.TextField()
    level = models.CharField(max_length=12, choices=VocabularyLevel)
    part_of_speech = models.CharField(max_length=12, choices=PartOfSpeech)
    meaning = models.TextField()
    example = models.TextField()
    translation = models.TextField()

    served_on = models.DateField()
    status = models.CharField(max_length=6, choices=WordStatus, default=WordStatus.NEW)
    due_on = models.DateField()
    answered_at = models.DateTimeField(null=True)
    # The result of fsrs.Card.to_dict(); null until the first answer.
    fsrs_card = models.JSONField(null=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user", "word"], name="word_user_unique")]

    def __str__(self) -> str:
        return f"vocabulary word {self.id}"


class StudyDay(models.Model):
    """A local date on which the user answered at least one word."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, on_delete=models.CASCADE, db_index=False)
    studied_on = models.DateField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "studied_on"], name="study_day_user_unique")
        ]

    def __str__(self) -> str:
        return f"study day {self.studied_on}"
