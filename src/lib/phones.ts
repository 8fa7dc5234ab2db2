// The "/min" metadata accepts numbers that the server rejects.
import { parsePhoneNumberFromString } from "libphonenumber-js/max";

const DEFAULT_REGION = "TR";

/** Returns `text` in E.164 format, or null if it is not a valid phone number. */
export function normalizePhone(text: string): string | null {
  const phone = parsePhoneNumberFromString(text, DEFAULT_REGION);
  return phone?.isValid() ? phone.number : null;
}

export function formatPhone(e164Phone: string): string {
  const phone = parsePhoneNumberFromString(e164Phone);
  if (!phone) return e164Phone;
  return phone.country === DEFAULT_REGION ? phone.formatNational() : phone.formatInternational();
}

export function buildMessageUrl(e164Phone: string, text?: string): string {
  const query = text ? `?text=${encodeURIComponent(text)}` : "";
  return `https://wa.me/${e164Phone.replace("+", "")}${query}`;
}
