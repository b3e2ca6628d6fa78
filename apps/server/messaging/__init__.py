"""Stores chat messages and pending records, and renders replies from the catalogue."""
