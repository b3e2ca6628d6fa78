"""Recognition of Vietnamese dishes in photos."""
