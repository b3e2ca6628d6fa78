import pytest
from django.apps import apps
from django.conf import settings
from django.core.files.storage import default_storage
from django.core.management import call_command
from django.db import models

from accounts.models import User
from accounts.sessions import create_session, issue_tokens
from erasure.services import delete_account
from erasure.tasks import resume_erasures
from photos.tests.routes import create_stored_photo
from subscriptions.models import Subscription
from tests.operations import ROW_FACTORIES

# Each of these holds no data of an account, or none once the account is deleted.
MODELS_WITHOUT_ACCOUNT_DATA = {
    "accounts.SignInCode",
    "core.RateLimitCounter",
    "erasure.AccountDeletion",
    "info.MarketQuote",
    "sources.SourceCacheEntry",
    "subscriptions.StoreNotification",
    "subscriptions.Subscription",
}


def list_project_models():
    return [model for model in apps.get_models() if model._meta.app_label in settings.PROJECT_APPS]


def is_deleted_with_user(model):
    parents = [
        field.related_model
        for field in model._meta.concrete_fields
        if field.is_relation and field.remote_field.on_delete is models.CASCADE
    ]
    return model is User or any(
        is_deleted_with_user(parent) for parent in parents if parent is not model
    )


@pytest.fixture
def run_jobs(django_capture_on_commit_callbacks, settings):
    settings.CELERY_TASK_ALWAYS_EAGER = True
    return lambda: django_capture_on_commit_callbacks(execute=True)


def test_every_model_is_deleted_with_its_user_or_holds_no_account_data():
    labels = {
        model._meta.label
        for model in list_project_models()
        if not is_deleted_with_user(model) and model._meta.app_label != "dev"
    }

    assert labels - MODELS_WITHOUT_ACCOUNT_DATA == set()


def test_erasure_leaves_no_row_of_any_resource(api_client, user, run_jobs):
    for create_row in ROW_FACTORIES.values():
        create_row(user=user)

    with run_jobs():
        api_client.delete("/me")

    models_with_rows = [model for model in list_project_models() if model.objects.exists()]
    assert [model for model in models_with_rows if is_deleted_with_user(model)] == []


def test_erasure_deletes_photo_files(api_client, user, run_jobs):
    photo = create_stored_photo(user=user)

    with run_jobs():
        api_client.delete("/me")

    assert not default_storage.exists(photo.storage_key)


def test_erasure_keeps_other_users(api_client, other_user, run_jobs):
    with run_jobs():
        api_client.delete("/me")

    assert list(User.objects.all()) == [other_user]


def test_access_ends_before_erasure(api_client):
    api_client.delete("/me")

    assert api_client.get("/me").status_code == 401


def test_email_address_is_free_before_erasure(user):
    delete_account(user=user)

    assert not User.objects.filter(email=user.email).exists()


def test_purchase_is_unowned_before_erasure(user):
    subscription = Subscription.objects.create(
        user=user, platform="ios", store_id="1", status="active", observed_at=user.created_at
    )

    delete_account(user=user)

    subscription.refresh_from_db()
    assert subscription.user is None
    assert not User.objects.filter(billing_account_id=user.billing_account_id).exists()


def test_periodic_task_finishes_an_erasure_whose_job_was_lost(user, run_jobs):
    delete_account(user=user)

    with run_jobs():
        resume_erasures()

    assert not User.objects.exists()


def test_refresh_on_another_device_reports_the_deletion(anonymous_client, user, run_jobs):
    tokens = issue_tokens(session=create_session(user=user))
    with run_jobs():
        delete_account(user=user)

    response = anonymous_client.post("/auth/refresh", {"refreshToken": tokens.refresh_token})

    assert (response.status_code, response.json()["code"]) == (401, "account_deleted")


def test_command_deletes_an_account_that_a_backup_restored(user):
    call_command("delete_accounts", str(user.id))

    assert not User.objects.exists()
