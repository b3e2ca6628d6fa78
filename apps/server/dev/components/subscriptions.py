"""Stand-ins for subscriptions."""
