"""Sample data sources, which replace the live ones in development and tests."""

# Shown wherever the app names the source of a value.
SAMPLE_SOURCE_NAME = "Dữ liệu mẫu (sample)"
