from django.urls import path

from subscriptions import views

urlpatterns = [
    path("subscription", views.EntitlementView.as_view()),
    path("subscription/verify", views.VerifyPurchaseView.as_view()),
]
