"""Stores an exchange that the device has answered, so that the history is whole."""
