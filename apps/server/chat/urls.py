from django.urls import path

from chat import views
from chat.device_exchanges.views import DeviceExchangesView

urlpatterns = [
    path("messages", views.MessagesView.as_view()),
    path("messages/<uuid:id>/reroute", views.RerouteView.as_view()),
    path("device-exchanges", DeviceExchangesView.as_view()),
    path("pending-records/save", views.SaveRecordsView.as_view()),
    path("pending-records/cancel", views.CancelRecordsView.as_view()),
    path("pending-records/undo", views.UndoRecordsView.as_view()),
]
