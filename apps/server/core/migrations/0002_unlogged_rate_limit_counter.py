from django.db import migrations


class Migration(migrations.Migration):
    dependencies = [("core", "0001_initial")]

    operations = [
        migrations.RunSQL(
            "ALTER TABLE core_ratelimitcounter SET UNLOGGED",
            reverse_sql="ALTER TABLE core_ratelimitcounter SET LOGGED",
        )
    ]
