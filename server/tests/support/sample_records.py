from functools import cached_property

from telli.jobs.runner import run_all_jobs
from tests.support.accounts import MemberApiClient, sign_in_as_staff
from tests.support.offers import create_priced_package, upload_logo
from tests.support.records import (
    create_booking,
    create_client,
    create_hall,
    create_payment,
    post_record,
    pull_records,
    set_total_amount,
)
from tests.support.sign_in import create_invite, request_code


class SampleRecords:
    """One record of each kind in the owner's business, each created on first use.

    Records that belong to a member are those of `member_client`, by default the owner.
    """

    def __init__(self, owner_client, member_client=None):
        self.owner_client = owner_client
        self.member_client = member_client or owner_client
        self.context = owner_client.app.state.context

    @cached_property
    def hall(self):
        return create_hall(self.owner_client)

    @cached_property
    def client(self):
        return create_client(self.owner_client)

    @cached_property
    def booking(self):
        booking = create_booking(self.owner_client, self.hall, self.client)
        set_total_amount(self.owner_client, booking, 100_000_00)
        return booking

    @cached_property
    def payment(self):
        return create_payment(self.owner_client, self.booking)

    @cached_property
    def package(self):
        return create_priced_package(self.owner_client, 950_00)

    @cached_property
    def offer(self):
        return post_record(self.owner_client, "/offers", self.build_offer())

    @cached_property
    def closure(self):
        return post_record(self.owner_client, "/hall-closures", self.build_closure())

    @cached_property
    def waitlist_entry(self):
        return post_record(self.owner_client, "/waitlist-entries", self.build_waitlist_entry())

    @cached_property
    def invite(self):
        return create_invite(self.owner_client)

    @cached_property
    def member(self):
        return {"id": str(sign_in_as_staff(self.owner_client).member.id)}

    @cached_property
    def logo(self):
        return {"id": upload_logo(self.owner_client).raise_for_status().json()["logoId"]}

    @cached_property
    def auth_session(self):
        device_client = MemberApiClient(self.member_client.app, self.member_client.member)
        return {"id": str(device_client.auth_session_id)}

    @cached_property
    def notification(self):
        create_booking(
            self.owner_client, self.hall, self.client, date="2027-06-09", status="option"
        )
        run_all_jobs(self.context)
        return pull_records(self.member_client, "notifications")[0]

    def build_offer(self):
        return {
            "clientId": self.client["id"],
            "bookingId": self.booking["id"],
            "packageIds": [self.package["id"]],
            "showPrices": True,
        }

    def build_closure(self):
        return {
            "hallId": self.hall["id"],
            "dateFrom": "2027-08-02",
            "dateTo": "2027-08-04",
            "sessions": ["day", "evening"],
            "reason": "Bakım",
        }

    def build_waitlist_entry(self):
        return {name: self.booking[name] for name in ("hallId", "clientId", "date", "session")}

    def request_code(self):
        return request_code(self.member_client, email=self.member_client.member.email)
