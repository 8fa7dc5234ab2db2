import { getButton, getHeading, getRow, openApp, t } from "../support/app";
import { signUp, submitInviteCode } from "../support/auth";
import { createBusiness } from "../support/devServer";
import { expect, test } from "../support/fixtures";
import { openTeam } from "../support/team";

test("staff join with an invite code and appear in the team", async ({
  page,
  otherPage: staffPage,
}) => {
  await openTeam(page, (await createBusiness("empty")).owner);
  await getButton(page, t("team.invite.action")).click();
  await getButton(page, t("team.invite.create")).click();
  const code = await page
    .getByRole("dialog")
    .getByText(/^\w{4}-\w{4}$/)
    .innerText();
  await getButton(page, t("common.close")).click();
  await expect(getButton(page, `${t("team.invite.copy")}: ${code}`)).toBeVisible();
  await openApp(staffPage);
  await signUp(staffPage, "Selin Kurt");

  await submitInviteCode(staffPage, code.toLowerCase());

  await expect(getHeading(staffPage, "Lale Davet")).toBeVisible();
  await expect(getRow(page, "Selin Kurt")).toBeVisible();
  await expect(page.getByText(t("team.noInvites"))).toBeVisible();
});

test("a withdrawn permission shows on the staff phone at once", async ({
  page,
  otherPage: staffPage,
}) => {
  const { owner, staff } = await createBusiness("empty");
  await openApp(staffPage, staff);
  await expect(getButton(staffPage, t("calendar.newBooking"))).toBeVisible();
  await openTeam(page, owner);
  await getRow(page, "Emre Demir").click();

  await page.getByRole("switch", { name: t("team.permission.canCreateBooking.title") }).click();

  await expect(getButton(staffPage, t("calendar.newBooking"))).toBeHidden();
  await expect(getButton(staffPage, t("calendar.shareFreeDays"))).toBeVisible();
});

test("a removed member's phone is signed out at once", async ({ page, otherPage: staffPage }) => {
  const { owner, staff } = await createBusiness("empty");
  await openApp(staffPage, staff);
  await openTeam(page, owner);
  await getRow(page, "Emre Demir").click();

  await getButton(page, t("team.remove.action")).click();
  await getButton(page, t("team.remove.confirm")).click();

  await expect(staffPage.getByText(t("auth.signIn.revokedTitle"))).toBeVisible();
  await expect(getHeading(page, t("team.emptyTitle"))).toBeVisible();
});
