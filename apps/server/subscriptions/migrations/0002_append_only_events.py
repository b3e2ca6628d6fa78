from django.db import migrations

CREATE_TRIGGER_SQL = """
    CREATE FUNCTION reject_subscription_event_update() RETURNS trigger AS $$
    BEGIN
        RAISE EXCEPTION 'subscriptions_subscriptionevent is append-only';
    END
    $$ LANGUAGE plpgsql;

    CREATE TRIGGER subscription_event_append_only
    BEFORE UPDATE ON subscriptions_subscriptionevent
    FOR EACH ROW EXECUTE FUNCTION reject_subscription_event_update();
"""
DROP_TRIGGER_SQL = "DROP FUNCTION reject_subscription_event_update CASCADE"


class Migration(migrations.Migration):
    dependencies = [("subscriptions", "0001_initial")]

    operations = [migrations.RunSQL(CREATE_TRIGGER_SQL, DROP_TRIGGER_SQL)]
