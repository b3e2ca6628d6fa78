from django.db import models


class MarketKind(models.TextChoices):
    GOLD = "gold"
    FX = "fx"


class MarketQuote(models.Model):
    """A dealer's price in đồng, per lượng of gold or per unit of a currency."""

    kind = models.CharField(max_length=4, choices=MarketKind)
    code = models.CharField(max_length=16)
    buy = models.DecimalField(max_digits=14, decimal_places=2)
    sell = models.DecimalField(max_digits=14, decimal_places=2)
    source = models.CharField(max_length=60)
    published_at = models.DateTimeField(null=True)
    fetched_at = models.DateTimeField()

    class Meta:
        constraints = [models.UniqueConstraint(fields=["kind", "code"], name="unique_market_quote")]

    def __str__(self) -> str:
        return f"{self.kind}:{self.code}"
