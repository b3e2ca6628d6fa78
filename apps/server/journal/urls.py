from rest_framework.routers import SimpleRouter

from journal.views import JournalEntryViewSet

router = SimpleRouter(trailing_slash=False)
router.register("journal-entries", JournalEntryViewSet)

urlpatterns = router.urls
