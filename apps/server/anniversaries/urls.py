from rest_framework.routers import SimpleRouter

from anniversaries.views import AnniversaryViewSet

router = SimpleRouter(trailing_slash=False)
router.register("anniversaries", AnniversaryViewSet)

urlpatterns = router.urls
