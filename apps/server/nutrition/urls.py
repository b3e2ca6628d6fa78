from django.urls import path
from rest_framework.routers import SimpleRouter

from nutrition.views import DishTableView, MealViewSet

router = SimpleRouter(trailing_slash=False)
router.register("meals", MealViewSet)

urlpatterns = [path("dishes", DishTableView.as_view()), *router.urls]
