from django.urls import path

from info.views import DigestView, MarketView, WeatherCitiesView, WeatherView

urlpatterns = [
    path("market", MarketView.as_view()),
    path("weather", WeatherView.as_view()),
    path("weather/cities", WeatherCitiesView.as_view()),
    path("digest", DigestView.as_view()),
]
