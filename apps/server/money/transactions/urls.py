from rest_framework.routers import SimpleRouter

from money.transactions.views import TransactionViewSet

router = SimpleRouter(trailing_slash=False)
router.register("transactions", TransactionViewSet)

urlpatterns = router.urls
