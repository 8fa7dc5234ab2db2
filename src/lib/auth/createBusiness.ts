import { type ApiClient, readBody } from "@/lib/api/apiClient";
import { ignoreErrorCode } from "@/lib/api/ignoreErrorCode";
import type { Hall } from "@/lib/api/types";

interface BusinessSetup {
  name: string;
  /** Its `id` must be the same in every attempt. */
  hall: Pick<Hall, "id" | "name" | "capacity" | "sessions">;
  /** Whether an earlier attempt may have created the business or the hall. */
  isRetry: boolean;
}

/**
 * Creates a business with its first hall. A retry updates whichever of them already exists.
 * Resolves to the owner's token, or to null if the business existed and the current token serves.
 */
export async function createBusiness(
  apiClient: ApiClient,
  { name, hall, isRetry }: BusinessSetup,
): Promise<string | null> {
  const creation = await ignoreErrorCode(
    "already_member",
    readBody(apiClient.POST("/businesses", { body: { name } })),
  );
  if (creation === null) {
    // On a first attempt the membership comes from another device, so its business stays as it is.
    if (!isRetry) return null;
    await apiClient.PATCH("/business", { body: { name } });
  }
  await saveHall(apiClient, hall);
  return creation?.token ?? null;
}

async function saveHall(apiClient: ApiClient, hall: BusinessSetup["hall"]): Promise<void> {
  const creation = await ignoreErrorCode("duplicate_id", apiClient.POST("/halls", { body: hall }));
  if (creation !== null) return;
  const { id, ...body } = hall;
  await apiClient.PATCH("/halls/{id}", { params: { path: { id } }, body });
}
