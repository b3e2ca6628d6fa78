from django.urls import path

from subscriptions import views, webhooks

urlpatterns = [
    path("subscription", views.EntitlementView.as_view()),
    path("subscription/verify", views.VerifyPurchaseView.as_view()),
    path("subscription/notifications/app-store", webhooks.AppStoreNotificationView.as_view()),
    path("subscription/notifications/google-play", webhooks.GooglePlayNotificationView.as_view()),
]
