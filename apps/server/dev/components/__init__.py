"""The stand-ins of one feature each, as overrides of config.components."""
