from django.urls import path

from flower_shop.views import GameSaveView

urlpatterns = [path("game-save", GameSaveView.as_view())]
