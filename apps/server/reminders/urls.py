from rest_framework.routers import SimpleRouter

from reminders.views import ReminderViewSet

router = SimpleRouter(trailing_slash=False)
router.register("reminders", ReminderViewSet)

urlpatterns = router.urls
