import { getCurrentLanguage } from "@/i18n";
import { readBody } from "@/lib/api/apiClient";

import { createBusiness, createMemberApiClient, type Login } from "../support/devServer";
import { API_URL } from "../support/environment";
import { expect, test } from "../support/fixtures";

/** Sends one of the dataset's offers again, in the language of the running test. */
async function createOffer(owner: Login) {
  const apiClient = createMemberApiClient(owner);
  const [offer] = (await readBody(apiClient.GET("/offers"))).items;
  if (!offer) throw new Error(`the business of memberId=${owner.memberId} has no offer`);

  const body = {
    clientId: offer.clientId,
    packageIds: offer.packages.map(({ id }) => id),
    showPrices: true,
    language: getCurrentLanguage(),
  };
  return readBody(apiClient.POST("/offers", { body }));
}

for (const dataset of ["demo", "long-names"] as const) {
  test(`offer page of the ${dataset} dataset`, async ({ page, saveScreenshot }) => {
    const { token } = await createOffer((await createBusiness(dataset)).owner);
    await page.goto(`${API_URL}/o/${token}`);
    await saveScreenshot(`offer-page-${dataset}`);

    await page.getByRole("button").last().click();
    await expect(page.getByRole("status")).toBeInViewport();
    await saveScreenshot(`offer-page-${dataset}-chosen`);
  });
}

test("offer page of a revoked offer", async ({ page, saveScreenshot }) => {
  const { owner } = await createBusiness("demo");
  const { id, token } = await createOffer(owner);
  await createMemberApiClient(owner).DELETE("/offers/{id}", { params: { path: { id } } });

  const response = await page.goto(`${API_URL}/o/${token}`);

  expect(response?.status()).toBe(410);
  await saveScreenshot("offer-page-revoked");
});

test("offer page of an unknown token", async ({ page, saveScreenshot }) => {
  const response = await page.goto(`${API_URL}/o/unknown`);

  expect(response?.status()).toBe(404);
  await saveScreenshot("offer-page-not-found");
});
