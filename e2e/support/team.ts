import { expect, type Page } from "@playwright/test";

import { readBody } from "@/lib/api/apiClient";

import { openApp, openFromMenu, t } from "./app";
import { createMemberApiClient, type Login } from "./devServer";

export function createInvite(owner: Login) {
  const body = {
    canCreateBooking: true,
    canEditBooking: true,
    canCancelBooking: false,
    canManagePackages: false,
  };
  return readBody(createMemberApiClient(owner).POST("/invites", { body }));
}

export async function openTeam(page: Page, owner: Login) {
  await openApp(page, owner);
  await openFromMenu(page, "Team");
  await expect(page.getByRole("tab", { name: t("navigation.Team") })).not.toBeInViewport();
}
