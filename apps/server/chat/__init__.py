"""Routes messages to skill handlers, and applies decisions on pending records."""
