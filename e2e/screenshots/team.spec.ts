import { getButton, getHeading, getRow, t } from "../support/app";
import { createBusiness, createMemberApiClient, setTrial } from "../support/devServer";
import { expect, test } from "../support/fixtures";
import { createInvite, openTeam } from "../support/team";

for (const dataset of ["demo", "long-names"] as const) {
  test(`team of the ${dataset} dataset`, async ({ page, saveScreenshot }) => {
    const { owner, staff } = await createBusiness(dataset);
    await createInvite(owner);
    await openTeam(page, owner);
    await expect(getRow(page, t("team.invite.copy"))).toBeVisible();
    await saveScreenshot(`team-${dataset}`);

    await getRow(page, staff.email).click();
    await expect(getHeading(page, t("team.permissions"))).toBeVisible();
    await saveScreenshot(`team-member-${dataset}`);

    await getButton(page, t("team.remove.action")).click();
    await expect(getButton(page, t("team.remove.confirm"))).toBeInViewport();
    await saveScreenshot(`team-remove-${dataset}`);
  });
}

test("first invite", async ({ page, saveScreenshot }) => {
  const { owner, staff } = await createBusiness("empty");
  const params = { path: { id: staff.memberId } };
  await createMemberApiClient(owner).DELETE("/members/{id}", { params });
  await openTeam(page, owner);
  await expect(page.getByText(t("team.noInvites"))).toBeVisible();
  await saveScreenshot("team-empty");

  await getButton(page, t("team.invite.action")).click();
  await expect(getButton(page, t("team.invite.create"))).toBeInViewport();
  await saveScreenshot("team-invite-permissions");

  await getButton(page, t("team.invite.create")).click();
  await expect(getHeading(page, t("team.invite.readyTitle"))).toBeVisible();
  await saveScreenshot("team-invite-code");
});

test("team offline and read-only", async ({ page, context, saveScreenshot }) => {
  const business = await createBusiness("empty");
  await openTeam(page, business.owner);
  await context.setOffline(true);
  await expect(page.getByText(t("team.needsConnection"))).toBeVisible();
  await saveScreenshot("team-offline");

  await setTrial(business, { status: "expired" });
  await context.setOffline(false);
  await expect(getButton(page, t("team.invite.action"))).toBeHidden();
  await getRow(page, business.staff.email).click();
  await expect(getHeading(page, t("team.permissions"))).toBeVisible();
  await saveScreenshot("team-member-read-only");
});
