"""Reads a photo of a receipt. This package does not depend on Django."""
