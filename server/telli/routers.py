from telli.accounts.router import router as accounts_router
from telli.auth.router import router as auth_router
from telli.bookings.router import router as bookings_router
from telli.businesses.router import router as businesses_router
from telli.clients.router import router as clients_router
from telli.closures.router import router as closures_router
from telli.documents.router import router as documents_router
from telli.exports.router import router as exports_router
from telli.halls.router import router as halls_router
from telli.health.router import router as health_router
from telli.history.router import router as history_router
from telli.holidays.router import router as holidays_router
from telli.imports.router import router as imports_router
from telli.invites.router import router as invites_router
from telli.live.router import router as live_router
from telli.logos.router import router as logos_router
from telli.members.router import router as members_router
from telli.notifications.router import router as notifications_router
from telli.offer_page.router import router as offer_page_router
from telli.offers.router import router as offers_router
from telli.packages.router import router as packages_router
from telli.payments.router import router as payments_router
from telli.push.router import router as push_router
from telli.reminders.router import router as reminders_router
from telli.sync.router import router as sync_router
from telli.waitlist.router import router as waitlist_router

ROUTERS = (
    accounts_router,
    auth_router,
    bookings_router,
    businesses_router,
    clients_router,
    closures_router,
    documents_router,
    exports_router,
    halls_router,
    health_router,
    history_router,
    holidays_router,
    imports_router,
    invites_router,
    live_router,
    logos_router,
    members_router,
    notifications_router,
    offer_page_router,
    offers_router,
    packages_router,
    payments_router,
    push_router,
    reminders_router,
    sync_router,
    waitlist_router,
)
