from datetime import datetime, timedelta

from sqlalchemy import update

from dawabahi.core.clock import get_business_date, get_current_instant
from dawabahi.reports.models import StockAlertSummary
from dawabahi.reports.stock_alerts import refresh_outdated_summaries
from dawabahi.stores.models import Device
from tests.support import create_invite, create_store, read_json, register_device
from tests.sync_support import (
    add_batch,
    apply_changes,
    build_bill_change,
    build_change,
    build_stock_change,
)


def list_stores(caller, **params):
    return read_json(caller.get("/dashboard", params=params))["stores"]


def get_alert_counts(caller):
    [store] = list_stores(caller)
    return store["lowStockCount"], store["expiringCount"]


def get_date_after(day_count):
    return get_business_date(get_current_instant()) + timedelta(days=day_count)


def add_stock(caller, quantity=10, expiry_day_count=400, **medicine_fields):
    change = build_stock_change(caller, quantity)
    change["payload"]["medicines"][0].update(medicine_fields)
    batch = change["payload"]["batches"][0]
    batch["expiry"] = get_date_after(expiry_day_count).isoformat()
    apply_changes(caller, change)
    return batch


def find_stock(caller, query):
    medicines = read_json(caller.get("/dashboard/stock", params={"query": query}))
    return {
        medicine["name"]: [(stock["storeName"], stock["quantity"]) for stock in medicine["stores"]]
        for medicine in medicines
    }


def test_each_owned_store_has_its_own_sales(owner):
    branch = register_device(create_store(owner, name="A Branch"))
    apply_changes(branch, build_bill_change(branch, add_batch(branch), quantity=2))

    figures = [(store["id"], store["salesPaise"]) for store in list_stores(owner)]

    assert figures == [(branch.store_id, 22400), (owner.store_id, 0)]


def test_a_store_where_the_caller_is_staff_is_left_out(owner, other_owner):
    add_stock(owner)
    read_json(other_owner.post("/invites/accept", json={"code": create_invite(owner)["code"]}))

    assert [store["id"] for store in list_stores(other_owner)] == [other_owner.store_id]
    assert find_stock(other_owner, "para") == {}


def test_a_bill_half_an_hour_after_midnight_counts_on_the_new_day(owner):
    created_at = int(datetime.fromisoformat("2026-04-01T00:30+05:30").timestamp()) * 1000
    apply_changes(owner, build_bill_change(owner, add_batch(owner), created_at=created_at))

    days = [list_stores(owner, businessDate=date)[0] for date in ("2026-03-31", "2026-04-01")]

    assert [day["billCount"] for day in days] == [0, 1]


def test_a_sale_down_to_the_reorder_level_raises_the_low_stock_count(owner):
    batch = add_stock(owner, quantity=6, reorderLevel=5)
    counts_before_sale = get_alert_counts(owner)

    apply_changes(owner, build_bill_change(owner, batch))

    assert [counts_before_sale, get_alert_counts(owner)] == [(0, 0), (1, 0)]


def test_archiving_a_medicine_clears_its_alerts(owner):
    batch = add_stock(owner, quantity=1, expiry_day_count=90, reorderLevel=5)
    counts_before_archiving = get_alert_counts(owner)

    edit = {"id": batch["medicineId"], "archivedAt": get_current_instant()}
    apply_changes(owner, build_change(owner, "medicine.save", {"medicines": [edit]}))

    assert [counts_before_archiving, get_alert_counts(owner)] == [(1, 1), (0, 0)]


def test_a_new_alert_window_recounts_unchanged_medicines(owner):
    add_stock(owner, expiry_day_count=60)
    counts_at_90_days = get_alert_counts(owner)

    edit = {"id": owner.store_id, "expiryAlertDays": 30}
    apply_changes(owner, build_change(owner, "store.update", {"stores": [edit]}))

    assert [counts_at_90_days, get_alert_counts(owner)] == [(0, 1), (0, 0)]


def test_counts_of_an_earlier_day_are_not_reused(owner, session):
    add_stock(owner, expiry_day_count=-1, reorderLevel=5)
    get_alert_counts(owner)
    session.execute(
        update(StockAlertSummary)
        .filter_by(store_id=owner.store_id)
        .values(business_date=get_date_after(-1), low_stock_count=0, expiring_count=1)
    )
    session.commit()

    assert get_alert_counts(owner) == (1, 0)


def test_the_background_job_recounts_stock_that_expired_overnight(owner, session):
    add_stock(owner, expiry_day_count=0, reorderLevel=5)
    counts_today = get_alert_counts(owner)

    refresh_outdated_summaries(session, get_date_after(1))

    summary = session.get(StockAlertSummary, owner.store_id)
    assert [counts_today, (summary.low_stock_count, summary.expiring_count)] == [(0, 1), (1, 0)]


def test_the_last_sync_is_the_counters_and_not_the_callers(owner, staff, session):
    add_stock(owner)
    session.execute(update(Device).filter_by(id=staff.device_id).values(last_synced_at=1000))
    session.commit()

    assert list_stores(owner)[0]["lastSyncedAt"] == 1000


def test_search_groups_a_name_across_stores_by_quantity(owner):
    branch = register_device(create_store(owner, name="Branch"))
    second_branch = register_device(create_store(owner, name="Second Branch"))
    add_stock(branch, quantity=3, name="DOLO 650")
    add_stock(second_branch, quantity=8, name="Dolo 650")
    add_stock(branch, name="Dolo 500")

    assert find_stock(owner, " dol  650") == {"Dolo 650": [("Second Branch", 8), ("Branch", 3)]}


def test_search_leaves_out_expired_stock(owner):
    add_stock(owner, expiry_day_count=-1)

    assert find_stock(owner, "para") == {}


def test_search_finds_a_later_word(owner):
    add_stock(owner, name="Vicks Vaporub")

    assert list(find_stock(owner, "vaporub")) == ["Vicks Vaporub"]


def test_search_reads_a_percent_sign_as_text(owner):
    add_stock(owner, name="Iodine 10%")
    add_stock(owner, name="Calcium 100")

    assert list(find_stock(owner, "10%")) == ["Iodine 10%"]
