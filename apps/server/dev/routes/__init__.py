"""Seeding routes. dev.urls includes the `urlpatterns` of every module in this package."""
