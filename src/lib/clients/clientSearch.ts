import type { Client } from "@/lib/api/types";
import { memoizeByIdentity } from "@/lib/collections";
import {
  buildSortKey,
  compareKeys,
  hasAllTerms,
  normalizeSearchText,
  parseSearchTerms,
} from "@/lib/search";
import type { Tables } from "@/lib/sync/tables";

const MAX_SUGGESTION_COUNT = 3;
const MIN_SUGGESTION_LETTER_COUNT = 2;
const MIN_SUGGESTION_DIGIT_COUNT = 4;

/** The name and phone, for `hasAllTerms`. "00905420001122" contains every spelling of a number. */
const getClientSearchText = memoizeByIdentity(
  ({ name, phone }: Client) => ` ${normalizeSearchText(name)} ${phone?.replace("+", "00") ?? ""}`,
);

/** Call it when a search field gets focus: the keyboard's animation then hides the work. */
export function indexClients(clients: Tables["clients"]): void {
  for (const client of clients.values()) getClientSearchText(client);
}

const getSortEntry = memoizeByIdentity((client: Client) => ({
  client,
  sortKey: buildSortKey(client.name),
}));

const listSortedClients = memoizeByIdentity((clients: Tables["clients"]) =>
  [...clients.values()]
    .map(getSortEntry)
    .sort((first, second) => compareKeys(first.sortKey, second.sortKey))
    .map(({ client }) => client),
);

/** Lists the clients whose name or phone matches `query`, in alphabetical order. */
export function searchClients(clients: Tables["clients"], query: string): Client[] {
  const terms = parseSearchTerms(query);
  const sortedClients = listSortedClients(clients);
  if (terms.length === 0) return sortedClients;
  return sortedClients.filter((client) => hasAllTerms(getClientSearchText(client), terms));
}

export function findClientIds(clients: Tables["clients"], terms: readonly string[]): Set<string> {
  const clientIds = new Set<string>();
  for (const client of clients.values()) {
    if (hasAllTerms(getClientSearchText(client), terms)) clientIds.add(client.id);
  }
  return clientIds;
}

/** Lists the few existing clients that a partly typed new client may be, phone matches first. */
export function suggestClients(
  clients: Tables["clients"],
  { name, phone }: { name: string; phone: string },
): Client[] {
  const phoneTerms = parseSearchTerms(phone);
  const nameTerms = parseSearchTerms(name);
  const hasPhone = phoneTerms.join("").length >= MIN_SUGGESTION_DIGIT_COUNT;
  const hasName = nameTerms.join("").length >= MIN_SUGGESTION_LETTER_COUNT;
  const suggestions = new Set([
    ...(hasPhone ? listFirstMatches(clients, phoneTerms) : []),
    ...(hasName ? listFirstMatches(clients, nameTerms.map(anchorToWordStart)) : []),
  ]);
  return [...suggestions].slice(0, MAX_SUGGESTION_COUNT);
}

/** "al" suggests Ali but not Kemal. Digits match anywhere in a number. */
function anchorToWordStart(term: string): string {
  return /^\d+$/.test(term) ? term : ` ${term}`;
}

function listFirstMatches(clients: Tables["clients"], terms: readonly string[]): Client[] {
  const matches: Client[] = [];
  for (const client of clients.values()) {
    if (hasAllTerms(getClientSearchText(client), terms)) matches.push(client);
    if (matches.length === MAX_SUGGESTION_COUNT) break;
  }
  return matches;
}
