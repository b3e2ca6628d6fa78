"""Stand-ins for sources."""
