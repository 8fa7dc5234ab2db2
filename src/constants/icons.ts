import Moon from "lucide-react-native/icons/moon";
import Sun from "lucide-react-native/icons/sun";

export const SESSION_ICONS = { day: Sun, evening: Moon };
