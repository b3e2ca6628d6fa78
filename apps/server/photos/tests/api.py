from uuid import uuid4

from django.core.files.storage import default_storage
from django.core.files.uploadedfile import SimpleUploadedFile

from photos.tests.images import encode_image


def upload_photo(client, *, photo_id=None, kind="receipt", content=None, **fields):
    image = SimpleUploadedFile("photo.jpg", encode_image() if content is None else content)
    body = {"id": str(photo_id or uuid4()), "kind": kind, "image": image, **fields}
    return client.post("/photos", body, format="multipart")


def get_error(response):
    return response.status_code, response.json()["code"]


def is_stored(user, photo_id):
    return default_storage.exists(f"photos/{user.id}/{photo_id}.jpg")
