import type { Page } from "@playwright/test";

import { getButton, openFromMenu, t } from "./app";

const NEXT_YEAR = new Date().getFullYear() + 1;

/** The first row of `SAMPLE_CSV` books the evening of this date. */
export const SAMPLE_DATE = `${NEXT_YEAR}-07-03`;

/** Two valid rows and one with errors, under a title, with a column that Telli does not know. */
export const SAMPLE_CSV = `Lale Davet rezervasyonları
Tarih;Salon;Seans;Ad Soyad;Telefon;Kişi Sayısı;Tutar;Kapora;Orkestra
03.07.${NEXT_YEAR};Kristal;Akşam;Çağrı Şen;0542 000 11 22;350;85.000,00;20.000 TL;Var
7 Ağustos ${NEXT_YEAR};Kristal;gündüz;Özge Ünlü;;200;;;
31.02.${NEXT_YEAR};Kristal;Akşam;Hasan Er;;400;500 €;;
`;

export const UNKNOWN_HALL_CSV = `Tarih;Salon;Seans;Müşteri
03.07.${NEXT_YEAR};Kır Bahçesi;Akşam;Emre Yıldız
`;

export async function openImport(page: Page) {
  await openFromMenu(page, "Settings");
  await page.getByRole("button", { name: t("settings.import") }).click();
}

export async function chooseSpreadsheet(page: Page, text: string) {
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, t("imports.chooseFile")).click();
  await (
    await fileChooser
  ).setFiles({ name: "Rezervasyonlar.csv", mimeType: "text/csv", buffer: Buffer.from(text) });
}
