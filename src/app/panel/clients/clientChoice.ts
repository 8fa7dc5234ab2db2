/** The value of a `ClientPicker`: an existing client, or the name and phone of a new one. */

import { z } from "zod";

import { useServices } from "@/contexts/services";
import { useTable } from "@/contexts/store";
import { normalizeSearchText } from "@/lib/search";
import type { Change } from "@/lib/sync/changes";
import { nameSchema, phoneSchema } from "@/lib/validation";

export const clientChoiceSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("existing"), clientId: z.string() }),
  z.object({ kind: z.literal("new"), name: nameSchema, phone: phoneSchema }),
]);

export type ClientChoice = z.infer<typeof clientChoiceSchema>;

interface ResolvedClient {
  clientId: string;
  /** Creates the client if they are new. Queue it before any change that uses `clientId`. */
  changes: Change[];
}

export function buildClientChoice(clientId?: string): ClientChoice {
  return clientId ? { kind: "existing", clientId } : { kind: "new", name: "", phone: "" };
}

/** Returns a function for a validated choice. A known name with the same phone is not duplicated. */
export function useResolveClient(): (choice: ClientChoice) => ResolvedClient {
  const { device } = useServices();
  const clients = useTable("clients");

  return (choice) => {
    if (choice.kind === "existing") return { clientId: choice.clientId, changes: [] };

    const { name, phone } = choice;
    const knownClient = [...clients.values()].find(
      (client) =>
        client.phone === phone && normalizeSearchText(client.name) === normalizeSearchText(name),
    );
    if (knownClient) return { clientId: knownClient.id, changes: [] };

    const clientId = device.generateId();
    return {
      clientId,
      changes: [{ entity: "clients", op: "create", recordId: clientId, payload: { name, phone } }],
    };
  };
}
