import factory

from accounts.tests.factories import UserFactory
from photos.models import PhotoKind, PhotoState, PhotoUpload
from photos.selectors import get_quota_reset_time


class PhotoUploadFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = PhotoUpload

    user = factory.SubFactory(UserFactory)
    kind = PhotoKind.RECEIPT
    state = PhotoState.ANALYZED
    quota_resets_at = factory.LazyAttribute(lambda photo: get_quota_reset_time(user=photo.user))
