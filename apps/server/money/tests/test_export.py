import csv
import io
import tracemalloc
from datetime import date

import pytest
from asgiref.sync import async_to_sync

from money.models import Transaction
from money.tests.factories import TransactionFactory


@async_to_sync
async def consume_stream(response, handle_chunk):
    async for chunk in response.streaming_content:
        handle_chunk(chunk)


def download_csv(client):
    chunks = []
    consume_stream(client.get("/transactions/export"), chunks.append)
    return b"".join(chunks).decode()


def measure_peak_memory(client, user, added_count):
    Transaction.objects.bulk_create(TransactionFactory.build_batch(added_count, user=user))
    response = client.get("/transactions/export")
    tracemalloc.start()
    consume_stream(response, len)
    _, peak_size = tracemalloc.get_traced_memory()
    tracemalloc.stop()
    return peak_size


def test_export_has_a_byte_order_mark_and_quotes_notes(api_client, user):
    TransactionFactory(user=user, note='Bún "bò", Huế')

    assert download_csv(api_client) == (
        "\ufeffNgày,Loại,Danh mục,Số tiền (VND),Ghi chú\r\n"
        '2027-01-13,Chi,Ăn uống,-45000,"Bún ""bò"", Huế"\r\n'
    )


@pytest.mark.parametrize("note", ["=1+1", "+84 90", "-5 độ", "@an"])
def test_formula_note_stays_text(api_client, user, note):
    TransactionFactory(user=user, note=note)

    _, row = csv.reader(io.StringIO(download_csv(api_client)))

    assert row[-1] == f"'{note}"


def test_export_keeps_the_date_in_another_time_zone_and_locale(api_client, user):
    TransactionFactory(user=user, occurred_on=date(2027, 2, 1), direction="in", amount=10**12)
    api_client.patch("/me", {"timeZone": "America/Los_Angeles", "locale": "en"})

    assert download_csv(api_client).splitlines()[1] == "2027-02-01,Income,Food,1000000000000,Phở"


def test_export_excludes_other_users(api_client, other_user):
    TransactionFactory(user=other_user)

    assert len(download_csv(api_client).splitlines()) == 1


def test_export_memory_does_not_grow_with_the_row_count(api_client, user, monkeypatch):
    monkeypatch.setattr("money.transactions.export.ROWS_PER_FETCH", 100)
    monkeypatch.setattr("money.transactions.export.CHUNK_LENGTH", 4096)

    small_peak_size = measure_peak_memory(api_client, user, 500)
    large_peak_size = measure_peak_memory(api_client, user, 4500)

    assert large_peak_size < small_peak_size * 1.5
