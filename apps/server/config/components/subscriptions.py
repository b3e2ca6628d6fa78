"""Settings for subscriptions."""
