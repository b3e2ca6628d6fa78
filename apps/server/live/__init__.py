"""Tells a signed-in app over a WebSocket that its data has changed."""
