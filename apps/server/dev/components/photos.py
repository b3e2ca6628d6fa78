"""The meal backbone is built on first use from a development dependency."""

MEAL_BACKBONE_LOCATOR = "dev.meals.backbone.get_or_build_backbone"
