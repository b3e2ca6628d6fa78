import gc
import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application
from django.urls import get_resolver, path
from django.utils import timezone

from routing.context import RoutingContext
from routing.router import route_message

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

http_application = get_asgi_application()

# The consumer imports models, which get_asgi_application() has now loaded.
from live.consumers import ChangeConsumer  # noqa: E402

# Views, lexicons and the classifier load on first use, which must not be a user's first message.
get_resolver().resolve("/health")
route_message("phở 45k", RoutingContext(now=timezone.now()))
# A full collection would otherwise traverse everything loaded so far, and stall a request.
gc.collect()
gc.freeze()

application = ProtocolTypeRouter(
    {
        "http": http_application,
        "websocket": URLRouter([path("live", ChangeConsumer.as_asgi())]),  # type: ignore[list-item,arg-type]
    }
)
