import { getCurrentLanguage, i18n } from "@/i18n";
import { formatAmount, formatDate } from "@/lib/formatting";
import type { Due } from "@/lib/money/dues";

interface ReminderContext {
  clientName: string;
  businessName: string;
  today: string;
}

export function buildReminderMessage(
  { booking, balance, nextDueDate }: Due,
  { clientName, businessName, today }: ReminderContext,
): string {
  const language = getCurrentLanguage();
  const sentences: string[] = [
    i18n.t("payments.reminder.balance", {
      amount: formatAmount(balance, language),
      date: formatDate(booking.date, "date", language),
    }),
  ];
  if (nextDueDate !== null) {
    const timing = nextDueDate < today ? "overdue" : "upcoming";
    const date = formatDate(nextDueDate, "date", language);
    sentences.push(i18n.t(`payments.reminder.${timing}`, { date }));
  }
  return [
    i18n.t("payments.reminder.greeting", { name: clientName }),
    sentences.join(" "),
    i18n.t("payments.reminder.closing"),
    businessName,
  ].join("\n\n");
}
