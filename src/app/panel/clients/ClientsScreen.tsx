import Contact from "lucide-react-native/icons/contact";
import Plus from "lucide-react-native/icons/plus";
import SearchX from "lucide-react-native/icons/search-x";
import { type ReactNode, useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { usePanelNavigation } from "@/app/navigation/routes";
import { DrawerScreen } from "@/app/panel/DrawerScreen";
import { Button } from "@/components/Button";
import { SectionTitle } from "@/components/SectionTitle";
import { SearchField } from "@/components/forms/SearchField";
import { ScreenList } from "@/components/screen/ScreenList";
import { SyncRefreshControl } from "@/components/screen/SyncRefreshControl";
import { EmptyState } from "@/components/states";
import { usePermissions } from "@/contexts/membership";
import { useTable } from "@/contexts/store";
import { indexClients, searchClients } from "@/lib/clients/clientSearch";

import { ClientCard } from "./components/ClientCard";

export function ClientsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = usePanelNavigation();
  const { canEditClients } = usePermissions();
  const clients = useTable("clients");
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(() => searchClients(clients, deferredQuery), [clients, deferredQuery]);
  const hasClients = clients.size > 0;

  return (
    <DrawerScreen
      title={t("clients.title")}
      toolbar={
        hasClients && (
          <SearchField
            placeholder={t("clients.search")}
            value={query}
            onChange={setQuery}
            onFocus={() => indexClients(clients)}
          />
        )
      }
      footer={
        canEditClients && (
          <Button
            label={t("clients.add")}
            icon={Plus}
            isFlexible
            onPress={() => navigation.navigate("ClientForm", {})}
          />
        )
      }
    >
      <ScreenList
        data={matches}
        renderItem={({ item: client }) => <ClientCard client={client} />}
        refreshControl={<SyncRefreshControl />}
        ListHeaderComponent={
          matches.length > 0 ? (
            <SectionTitle title={t("clients.count", { count: matches.length })} isInset />
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon={hasClients ? SearchX : Contact}
            title={t(hasClients ? "clients.noResultsTitle" : "clients.emptyTitle")}
            message={t(hasClients ? "clients.noResultsMessage" : "clients.emptyMessage")}
          />
        }
      />
    </DrawerScreen>
  );
}
