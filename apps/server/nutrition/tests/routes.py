from nutrition.tests.factories import MealFactory

ROW_FACTORIES = {"/meals/{id}": MealFactory}
