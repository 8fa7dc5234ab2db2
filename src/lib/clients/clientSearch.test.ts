import { buildClient, buildTables } from "@test/records";

import { searchClients, suggestClients } from "./clientSearch";

const ilknur = buildClient({ id: "1", name: "İlknur Işık", phone: "+905420001122" });
const kemal = buildClient({ id: "2", name: "Kemal Şen", phone: "+4915123456789" });
const ali = buildClient({ id: "3", name: "Ali Çelik", phone: null });
const { clients } = buildTables({ clients: [kemal, ilknur, ali] });

describe("searchClients", () => {
  it("lists everyone alphabetically for an empty query", () => {
    expect(searchClients(clients, " ")).toEqual([ali, ilknur, kemal]);
  });

  it.each([
    "054",
    "0542",
    "542 000",
    "0(542)000-11-22",
    "+90 542 000 11 22",
    "0090 542",
    "11 22",
    "isik 542",
  ])("finds a Turkish number by %s", (query) => {
    expect(searchClients(clients, query)).toEqual([ilknur]);
  });

  it.each(["+49 151", "0151 2345"])("finds a foreign number by %s", (query) => {
    expect(searchClients(clients, query)).toEqual([kemal]);
  });

  it("keeps the order of digit groups", () => {
    expect(searchClients(clients, "22 11")).toEqual([]);
  });
});

describe("suggestClients", () => {
  it("suggests nobody for one letter and three digits", () => {
    expect(suggestClients(clients, { name: "a", phone: "054" })).toEqual([]);
  });

  it("matches a name at the start of a word only", () => {
    expect(suggestClients(clients, { name: "al", phone: "" })).toEqual([ali]);
  });

  it("puts the owner of the number before a name match", () => {
    expect(suggestClients(clients, { name: "Ali", phone: "0542 000 11 22" })).toEqual([
      ilknur,
      ali,
    ]);
  });

  it("suggests a client who matches both fields once", () => {
    expect(suggestClients(clients, { name: "ilk", phone: "0542" })).toEqual([ilknur]);
  });

  it("suggests at most three clients", () => {
    const tables = buildTables({ clients: ["1", "2", "3", "4"].map((id) => buildClient({ id })) });

    expect(suggestClients(tables.clients, { name: "ilk", phone: "" })).toHaveLength(3);
  });
});
