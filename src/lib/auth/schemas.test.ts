import { emailSchema, inviteCodeSchema, optionalPasswordSchema } from "./schemas";

describe("emailSchema", () => {
  it.each([
    [" Ayse@Example.com ", "ayse@example.com"],
    ["İlknur@example.com", "ilknur@example.com"],
    ["ISIK@EXAMPLE.COM", "isik@example.com"],
    ["info@düğün.example", "info@düğün.example"],
  ])("reads %j as %s", (text, expected) => {
    expect(emailSchema.parse(text)).toBe(expected);
  });

  it.each([
    [" ", "Enter your e-mail address."],
    ["ayse@example", "Enter an address such as name@example.com."],
    ["ayse yilmaz@example.com", "Enter an address such as name@example.com."],
    ["ayşe@example.com", "Type the address without letters such as ı, ş or ğ."],
  ])("refuses %j", (text, expectedMessage) => {
    expect(emailSchema.safeParse(text).error?.issues[0]?.message).toBe(expectedMessage);
  });
});

describe("optionalPasswordSchema", () => {
  it.each([
    [0, true],
    [7, false],
    [8, true],
    [128, true],
    [129, false],
  ])("for length=%d has success=%s", (length, expected) => {
    expect(optionalPasswordSchema.safeParse("ş".repeat(length)).success).toBe(expected);
  });

  it("keeps surrounding spaces", () => {
    expect(optionalPasswordSchema.parse(" password ")).toBe(" password ");
  });
});

describe("inviteCodeSchema", () => {
  it.each([
    "ACDE2345",
    "acde-2345",
    " Acde 2345 ",
    "Join the LALE-2000 team on Telli by 15 June, 12:00. Invite code: ACDE-2345",
  ])("reads %j", (text) => {
    expect(inviteCodeSchema.parse(text)).toBe("ACDE2345");
  });

  it.each(["", "ACDE234", "ACDE-23456"])("refuses %j", (text) => {
    expect(inviteCodeSchema.safeParse(text).success).toBe(false);
  });
});
