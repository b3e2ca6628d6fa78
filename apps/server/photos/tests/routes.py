from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

from photos.tests.factories import PhotoUploadFactory
from photos.tests.images import encode_image


def create_stored_photo(*, user):
    storage_key = default_storage.save(f"photos/{user.id}.jpg", ContentFile(encode_image()))
    return PhotoUploadFactory(user=user, storage_key=storage_key)


ROW_FACTORIES = {"/photos/{id}": create_stored_photo}
