from django.urls import path

from photos.views import PhotoImageView, PhotosView

urlpatterns = [
    path("photos", PhotosView.as_view()),
    path("photos/<uuid:id>", PhotoImageView.as_view()),
]
