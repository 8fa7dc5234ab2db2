import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { type PropsWithChildren, type ReactNode, useState } from "react";

/** Serves the requests that need a connection, such as invites and history. They fail at once offline. */
export function QueryProvider({ children }: PropsWithChildren): ReactNode {
  const [queryClient] = useState(
    () =>
      new QueryClient({
        defaultOptions: {
          queries: { networkMode: "always", retry: false },
          mutations: { networkMode: "always" },
        },
      }),
  );
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
