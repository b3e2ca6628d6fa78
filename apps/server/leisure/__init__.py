"""Film and book look-up."""
