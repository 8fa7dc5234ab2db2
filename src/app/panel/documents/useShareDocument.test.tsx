import { screen } from "@testing-library/react-native";

import { Button } from "@/components/Button";
import type { DocumentRequest } from "@/lib/documents";
import { buildErrorResponse } from "@test/FakeServer";
import { pressButton } from "@test/interactions";
import { BOOKING_ID, buildBooking, buildPendingChange } from "@test/records";
import { renderScreen } from "@test/renderScreen";
import { buildMoneyUpdate, buildPaymentCreate } from "@test/sync/changes";

import { useShareDocument } from "./useShareDocument";

const booking = buildBooking();

async function shareEnglishPdf(
  request: DocumentRequest,
  options: Parameters<typeof renderScreen>[1],
) {
  function ShareButton() {
    const { shareDocument } = useShareDocument(request);
    return <Button label="Share" onPress={shareDocument} />;
  }
  const { services } = await renderScreen(ShareButton, {
    records: { bookings: [booking] },
    ...options,
  });
  await pressButton("Share");
  await pressButton("PDF in English");
  return services.sharing;
}

it.each([
  [{ kind: "contract", booking }, `GET /bookings/${BOOKING_ID}/contract`, "Contract İlknur Işık"],
  [{ kind: "receipt", booking, paymentId: "1" }, "GET /payments/1/receipt", "Receipt İlknur Işık"],
] as const)(
  "shares the server's document as a PDF named after the client (%#)",
  async (request, route, fileName) => {
    const responses = {
      "GET /sync": buildErrorResponse(503, "service_unavailable"),
      [route]: { html: "<p>Document</p>" },
    };

    const sharing = await shareEnglishPdf(request, { responses });

    expect(sharing.sharePdf).toHaveBeenCalledWith({
      fileName,
      html: "<p>Document</p>",
      marginPoints: 48,
    });
  },
);

it.each([
  ["total", buildMoneyUpdate()],
  ["payment", buildPaymentCreate()],
])("refuses to print a booking whose new %s has not been sent", async (_, change) => {
  const queue = [buildPendingChange(change)];

  await shareEnglishPdf({ kind: "contract", booking }, { queue, isOnline: false });

  expect(screen.getByText(/changes that haven’t been sent/)).toBeOnTheScreen();
});

it("says that a document needs a connection", async () => {
  await shareEnglishPdf({ kind: "contract", booking }, { isOnline: false });

  expect(screen.getByText(/This needs a connection/)).toBeOnTheScreen();
});
