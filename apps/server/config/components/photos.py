"""Settings for photos."""
