"""Stand-ins for photos."""
