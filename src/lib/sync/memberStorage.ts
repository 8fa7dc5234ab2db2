import type { KeyValueStorage } from "@/services/types";

/** Every key of a member's data starts with this prefix, and signing out erases them all. */
export function getMemberPrefix(memberId: string): string {
  return `${memberId}/`;
}

export function getSettingKey(memberId: string, settingName: string): string {
  return `${getMemberPrefix(memberId)}settings/${settingName}`;
}

export async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}
