from django.contrib.postgres.indexes import GinIndex, OpClass
from django.contrib.postgres.operations import BtreeGinExtension, TrigramExtension
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("money", "0003_search_and_restore")]

    operations = [
        BtreeGinExtension(),
        TrigramExtension(),
        migrations.AddIndex(
            model_name="transaction",
            index=GinIndex(
                models.F("user"),
                OpClass("search_text", name="gin_trgm_ops"),
                name="transaction_user_search",
            ),
        ),
    ]
