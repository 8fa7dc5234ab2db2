import { type Credentials, CREDENTIALS_KEY } from "@/lib/auth/authStore";
import { writeCache } from "@/lib/sync/cacheStorage";
import type { Queue } from "@/lib/sync/queue";
import { writeQueue } from "@/lib/sync/queueStorage";
import type { RecordLists } from "@/lib/sync/tables";

import type { FakeServices } from "./createFakeServices";
import { buildCredentials, buildTables, MEMBER_ID } from "./records";

export interface StoredMember {
  /** Replaces the defaults of `buildTables`. Pass `members` to sign in as staff. */
  records?: RecordLists;
  queue?: Queue;
  credentials?: Partial<Credentials>;
}

/** Fills the device's storage as if the member had signed in and synced. */
export async function storeSignedInMember(
  { storage, secureStorage }: FakeServices,
  { records, queue = [], credentials }: StoredMember,
) {
  const serverTables = buildTables(records);
  await secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(buildCredentials(credentials)));
  await writeCache(storage, MEMBER_ID, { cursor: "cursor", updates: serverTables });
  await writeQueue(storage, MEMBER_ID, queue);
}
