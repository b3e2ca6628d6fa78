"""Each module of this package exports one ChatFeature as FEATURE. See docs/chat.md."""
