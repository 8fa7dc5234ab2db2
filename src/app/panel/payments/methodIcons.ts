import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Banknote from "lucide-react-native/icons/banknote";
import CreditCard from "lucide-react-native/icons/credit-card";

export const METHOD_ICONS = { cash: Banknote, card: CreditCard, transfer: ArrowLeftRight };
