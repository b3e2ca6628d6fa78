from rest_framework.routers import SimpleRouter

from cards.views import CardDrawViewSet

router = SimpleRouter(trailing_slash=False)
router.register("card-draws", CardDrawViewSet)

urlpatterns = router.urls
